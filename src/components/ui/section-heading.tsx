import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

type SectionHeadingProps = {
  title: string;
  /** Secondary text at the trailing edge. */
  detail?: string;
  action?: ReactNode;
  size?: 'regular' | 'small';
};

export function SectionHeading({ title, detail, action, size = 'regular' }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={size === 'small' ? 'bodyLarge' : 'heading'}
        weight="bold"
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? <Text color="gray600">{detail}</Text> : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
