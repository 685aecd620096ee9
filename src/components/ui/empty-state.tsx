import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-window-size';

import { Button, type ButtonProps } from './button';
import { Illustration, type IllustrationName } from './illustration';
import { Text } from './text';

export type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isLoading'>;
  /** `screen` fills its parent and scrolls. `inline` and the smaller `compact` belong in a scrolling parent. */
  layout?: 'screen' | 'inline' | 'compact';
  children?: ReactNode;
};

export function EmptyState({
  illustration,
  title,
  message,
  action,
  layout = 'screen',
  children,
}: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  const isCompact = layout === 'compact' || isShortWindow;

  const content = (
    <View style={styles.content}>
      <Illustration name={illustration} width={isCompact ? 144 : 240} />
      <View style={styles.labels}>
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {message ? (
          <Text
            variant={isCompact ? 'body' : 'bodyLarge'}
            color="gray600"
            align="center"
            textBreakStrategy="balanced"
          >
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );

  if (layout !== 'screen') return content;
  return <ScrollView contentContainerStyle={styles.scrollContent}>{content}</ScrollView>;
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  content: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  labels: { gap: spacing.sm, maxWidth: 340 },
  title: { alignSelf: 'center', maxWidth: 310 },
  action: { minWidth: 150, marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
