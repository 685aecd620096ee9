import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Icon } from './icon';

type SelectionIndicatorProps = { isSelected: boolean; shape: 'circle' | 'square' };

export function SelectionIndicator({ isSelected, shape }: SelectionIndicatorProps) {
  return (
    <View style={[styles.indicator, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={14} strokeWidth={3.5} color="lime300" />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.gray500,
    backgroundColor: colors.white,
  },
  circle: { width: 24, height: 24, borderRadius: radii.pill },
  square: { width: 22, height: 22, borderRadius: 6 },
  selected: { borderColor: colors.gray800, backgroundColor: colors.gray800 },
});
