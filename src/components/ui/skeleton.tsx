import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '@/constants/theme';

import { Card } from './card';
import { Column, Row } from './stack';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: motion.pulseDurationMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

/** Pulses its blocks and announces the loading state once. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('ui');
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { width?: DimensionValue; height?: number; radius?: number };

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.small,
}: SkeletonBlockProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

export function SkeletonRow() {
  return (
    <Row gap="md">
      <SkeletonBlock width={52} height={52} radius={radii.field} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width="85%" />
      </Column>
    </Row>
  );
}

function SkeletonCard() {
  return (
    <Card>
      <SkeletonRow />
      <SkeletonBlock width="70%" />
      <SkeletonBlock height={44} radius={radii.control} />
    </Card>
  );
}

function SkeletonField() {
  return (
    <Column gap="sm">
      <SkeletonBlock width="35%" />
      <SkeletonBlock height={sizes.control} radius={radii.field} />
    </Column>
  );
}

function SkeletonOption() {
  return (
    <Column gap="sm">
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock width="70%" />
    </Column>
  );
}

const SKELETON_ITEMS = {
  row: SkeletonRow,
  card: SkeletonCard,
  field: SkeletonField,
  option: SkeletonOption,
};

type SkeletonListProps = {
  variant?: keyof typeof SKELETON_ITEMS;
  count?: number;
  style?: StyleProp<ViewStyle>;
};

export function SkeletonList({
  variant = 'row',
  count = variant === 'card' ? 3 : 6,
  style,
}: SkeletonListProps) {
  const Item = SKELETON_ITEMS[variant];

  return (
    <SkeletonGroup style={[styles.list, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Item key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, gap: spacing.lg, overflow: 'hidden' },
  list: { padding: spacing.gutter },
  block: { backgroundColor: colors.gray200 },
});
