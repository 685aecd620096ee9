import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = { count: number; isOnDark?: boolean; style?: StyleProp<ViewStyle> };

export function CountBadge({ count, isOnDark = false, style }: CountBadgeProps) {
  if (count <= 0) return null;

  return (
    <View style={[styles.badge, isOnDark && styles.onDark, style]}>
      <Text
        variant="caption"
        weight="bold"
        color={isOnDark ? 'gray800' : 'white'}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.lime700,
  },
  onDark: { backgroundColor: colors.lime300 },
});
