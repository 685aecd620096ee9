import { StyleSheet } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { radii, spacing } from '@/constants/theme';

const BUBBLES = [
  { width: '62%', height: 44, align: 'flex-end' },
  { width: '78%', height: 66, align: 'flex-start' },
  { width: '46%', height: 44, align: 'flex-end' },
  { width: '58%', height: 44, align: 'flex-start' },
] as const;

export function MessageListSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLES.map(({ align, ...size }) => (
        <Column key={size.width} align={align}>
          <SkeletonBlock {...size} radius={radii.bubble} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, justifyContent: 'flex-end', padding: spacing.gutter },
});
