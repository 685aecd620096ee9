import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';

import { TILE_HEIGHT, type TileStyleProps } from '@/components/media/tile-frame';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';

type AddTileProps = TileStyleProps & { label: string; icon?: IconComponent; onPress: () => void };

export function AddTile({ label, icon = ImagePlus, onPress, style }: AddTileProps) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, style]}>
      <Icon icon={icon} size={24} color="gray800" />
      <Text weight="bold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TILE_HEIGHT,
    padding: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.gray500,
  },
});
