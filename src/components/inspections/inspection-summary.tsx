import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/api/generated';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { useCurrentUser } from '@/queries/use-current-user';
import { getMediaSource } from '@/utils/media-source';

import { InspectionStatusBadge } from './inspection-status-badge';
import { InspectionTime } from './inspection-time';

export function InspectionSummary({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation('listing');
  const { listing, host } = inspection;
  const isHost = useCurrentUser().id === host.id;
  const details = isHost
    ? [listing.title]
    : [listing.suburb, t('weeklyRent', { amount: listing.rentWeekly }), host.displayName];

  return (
    <Row gap="md" align="flex-start">
      <Thumbnail
        size={76}
        source={listing.photoKey ? getMediaSource(listing.photoKey, 'card') : null}
      />
      <Column gap="xxs" isFlexible>
        <InspectionStatusBadge inspection={inspection} />
        <InspectionTime inspection={inspection} />
        <Text color="gray600" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}
