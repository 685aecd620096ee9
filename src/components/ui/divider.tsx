import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/theme';

type DividerProps = { isVertical?: boolean; style?: StyleProp<ViewStyle> };

export function Divider({ isVertical = false, style }: DividerProps) {
  return <View style={[isVertical ? styles.vertical : styles.horizontal, style]} />;
}

const styles = StyleSheet.create({
  horizontal: { height: 1, backgroundColor: colors.gray200 },
  vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.gray200 },
});
