import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

import { Touchable } from './touchable';

type CardProps = ViewProps & { onPress?: () => void; tone?: 'plain' | 'highlight' };

export function Card({ onPress, tone = 'plain', style, ...props }: CardProps) {
  const cardStyle = [styles.card, tone === 'highlight' && styles.highlight, style];

  if (onPress) return <Touchable {...props} onPress={() => onPress()} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.gray200,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  highlight: { borderColor: colors.lime100, backgroundColor: colors.lime50 },
});
