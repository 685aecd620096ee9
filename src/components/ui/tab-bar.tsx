import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { CountBadge } from './count-badge';
import { Text } from './text';
import { Touchable } from './touchable';

const ICON_SIZE = 22;

/** Reads each route's `title`, `tabBarIcon`, `tabBarBadge` and `tabBarAccessibilityLabel` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? 'gray900' : 'gray600';

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (isSelected || event.defaultPrevented) return;
          playSelectionHaptic();
          navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={options?.tabBarAccessibilityLabel}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: colors[color],
                size: ICON_SIZE,
              })}
              <CountBadge count={Number(options?.tabBarBadge ?? 0)} style={styles.badge} />
            </View>
            <Text
              variant="tab"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {options?.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 7,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.gray200,
    backgroundColor: colors.white,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, minHeight: sizes.control },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.lime300 },
  badge: { position: 'absolute', top: -4, right: -2 },
});
