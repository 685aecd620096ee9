import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  /** Splits the track into steps. */
  segmentCount?: number;
  isOnDark?: boolean;
  style?: StyleProp<ViewStyle>;
};

function toPercentage(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 100);
}

export function ProgressBar({
  progress,
  label,
  segmentCount = 1,
  isOnDark = false,
  style,
}: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercentage(progress)}
      style={[styles.row, style]}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.track, isOnDark && styles.trackOnDark]}>
          <View
            style={[
              styles.fill,
              isOnDark && styles.fillOnDark,
              { width: `${toPercentage(progress * segmentCount - index)}%` },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  track: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.gray200 },
  trackOnDark: { backgroundColor: colors.translucentWhite },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.lime700 },
  fillOnDark: { backgroundColor: colors.lime300 },
});
