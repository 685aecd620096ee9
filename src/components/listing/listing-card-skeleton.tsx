import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { radii } from '@/constants/theme';

import { CARD_PHOTO_HEIGHT } from './card-photos';

function CardPlaceholder() {
  return (
    <Column gap="md">
      <SkeletonBlock height={CARD_PHOTO_HEIGHT} radius={radii.card} />
      <Row justify="space-between">
        <SkeletonBlock width="40%" height={20} />
        <SkeletonBlock width="25%" height={20} />
      </Row>
      <SkeletonBlock width="70%" />
      <Row gap="sm">
        <SkeletonBlock width={96} height={28} radius={radii.pill} />
        <SkeletonBlock width={96} height={28} radius={radii.pill} />
      </Row>
    </Column>
  );
}

export function ListingCardSkeleton() {
  return (
    <SkeletonGroup>
      <CardPlaceholder />
      <CardPlaceholder />
    </SkeletonGroup>
  );
}
