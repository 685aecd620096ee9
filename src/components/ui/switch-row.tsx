import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

export type SwitchRowProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconComponent;
  disabled?: boolean;
};

export function SwitchRow({ label, value, onChange, description, icon, disabled }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fastDurationMs }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={[styles.row, Boolean(description) && styles.rowWithDescription]}
    >
      {icon && <Icon icon={icon} />}
      <View style={styles.labels}>
        <Text variant="bodyLarge">{label}</Text>
        {description ? <Text color="gray600">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]}>
          {value ? (
            <Icon icon={Check} size={14} strokeWidth={3} color="lime700" />
          ) : (
            <View style={styles.dot} />
          )}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  rowWithDescription: { paddingVertical: spacing.md },
  labels: { flex: 1 },
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    paddingHorizontal: 1.5,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.gray500,
    backgroundColor: colors.gray100,
  },
  trackOn: { borderColor: colors.lime700, backgroundColor: colors.lime700 },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
  },
  thumbOn: { backgroundColor: colors.white },
  dot: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.gray500 },
});
