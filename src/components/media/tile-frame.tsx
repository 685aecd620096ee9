import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { colors, radii } from '@/constants/theme';

export const TILE_HEIGHT = 108;

export type TileStyleProps = { style?: StyleProp<ViewStyle> };

type TileFrameProps = TileStyleProps & {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
};

export function TileFrame({ removeLabel, onRemove, style, children }: TileFrameProps) {
  return (
    <View style={[styles.frame, style]}>
      {children}
      <IconButton
        icon={X}
        label={removeLabel}
        variant="white"
        size={28}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: TILE_HEIGHT,
    borderRadius: radii.field,
    backgroundColor: colors.gray100,
    overflow: 'hidden',
  },
  remove: { position: 'absolute', top: 0, right: 0 },
});
