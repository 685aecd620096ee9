import { StyleSheet } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';

export function BondSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock height={72} radius={radii.field} />
      <SkeletonBlock width="80%" height={20} />
      <SkeletonBlock width="70%" height={20} />
      <SkeletonBlock height={220} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gutter, padding: spacing.gutter },
});
