import { Image, type ImageSource } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TileFrame, type TileStyleProps } from '@/components/media/tile-frame';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';

type PhotoTileProps = TileStyleProps & {
  source: ImageSource;
  /** The accessible name, such as "Photo 2". */
  label: string;
  badge?: string;
  onPress?: () => void;
  onRemove: () => void;
};

export function PhotoTile({ source, label, badge, onPress, onRemove, style }: PhotoTileProps) {
  const { t } = useTranslation('media');

  return (
    <TileFrame removeLabel={t('upload.remove', { name: label })} onRemove={onRemove} style={style}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
          <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        </Touchable>
      ) : (
        <Image
          source={source}
          accessible
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {badge ? (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="white" numberOfLines={1}>
            {badge}
          </Text>
        </View>
      ) : null}
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '85%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.gray800,
    pointerEvents: 'none',
  },
});
