import { StyleSheet } from 'react-native';

import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { radii, spacing } from '@/constants/theme';

export function ListingSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <SkeletonBlock height={300} radius={radii.card} />
      <SkeletonBlock width="80%" height={26} />
      <SkeletonBlock width="55%" height={16} />
      <Row justify="space-between">
        <SkeletonBlock width="30%" height={52} />
        <SkeletonBlock width="30%" height={52} />
        <SkeletonBlock width="30%" height={52} />
      </Row>
      <SkeletonBlock height={96} radius={radii.card} />
      <SkeletonRow />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
