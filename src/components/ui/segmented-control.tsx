import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'gray900' : 'gray600';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <Text
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.gray150 },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.control - spacing.xs,
  },
  selected: { backgroundColor: colors.white, boxShadow: shadows.segment },
  label: { flexShrink: 1 },
});
