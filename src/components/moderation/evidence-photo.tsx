import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { MediaModal } from '@/components/ui/media-modal';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ZoomView } from '@/components/ui/zoom-view';
import { colors, radii, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { usePrivateMediaSource } from '@/hooks/use-private-media-source';

type EvidencePhotoProps = {
  mediaKey: string;
  label: string;
  /** Shows the whole photo above `label`, for a side-by-side comparison. */
  isCompared?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A photo that never reaches the disk cache, and that opens full screen. */
export function EvidencePhoto({ mediaKey, label, isCompared = false, style }: EvidencePhotoProps) {
  const { t } = useTranslation('moderation');
  const cardSource = usePrivateMediaSource(mediaKey, 'card');
  const fullSource = usePrivateMediaSource(mediaKey, 'full');
  const [hasFailed, setHasFailed] = useState(false);
  const viewer = useDisclosure();

  return (
    <Column gap="xs" isFlexible={isCompared} style={style}>
      <Touchable
        aria-label={hasFailed ? t('evidence.photoFailed') : label}
        onPress={hasFailed ? () => setHasFailed(false) : viewer.open}
        style={styles.frame}
      >
        {hasFailed ? (
          <>
            <Icon icon={ImageOff} color="gray600" />
            <Text variant="caption" color="gray600" align="center">
              {t('evidence.photoFailed')}
            </Text>
          </>
        ) : (
          <Image
            source={cardSource}
            cachePolicy="none"
            contentFit={isCompared ? 'contain' : 'cover'}
            accessibilityLabel=""
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {isCompared && (
        <Text variant="caption" weight="medium" color="gray600" align="center">
          {label}
        </Text>
      )}
      {viewer.isOpen && (
        <MediaModal title={label} onClose={viewer.close}>
          <ZoomView>
            <Image
              source={fullSource}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={label}
              style={styles.fullPhoto}
            />
          </ZoomView>
        </MediaModal>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.gray100,
  },
  fullPhoto: { flex: 1 },
});
