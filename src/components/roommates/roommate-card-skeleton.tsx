import { Card } from '@/components/ui/card';
import { SkeletonBlock, SkeletonRow } from '@/components/ui/skeleton';
import { sizes } from '@/constants/theme';

export function RoommateCardSkeleton() {
  return (
    <Card>
      <SkeletonRow />
      <SkeletonBlock width="72%" />
      <SkeletonBlock width="48%" />
      <SkeletonBlock height={sizes.touchTarget} radius={sizes.touchTarget / 2} />
    </Card>
  );
}
