import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/api/generated';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { useCurrentUser } from '@/queries/use-current-user';
import { getThumbnailSource } from '@/utils/media-source';

import { InspectionStatusBadge } from './inspection-status-badge';
import { InspectionTime } from './inspection-time';

export function InspectionSummary({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation('listing');
  const { listing, host } = inspection;
  const isHost = useCurrentUser().id === host.id;
  const isNarrow = useIsNarrowWindow();
  const details = isHost
    ? listing.title
    : `${listing.suburb} · ${t('weeklyRent', { amount: listing.rentWeekly })}`;

  return (
    <Row gap="md" align="flex-start">
      <Thumbnail size={isNarrow ? 48 : 76} source={getThumbnailSource(listing.photoKey)} />
      <Column gap="xxs" isFlexible>
        <InspectionStatusBadge inspection={inspection} />
        <InspectionTime inspection={inspection} />
        <Text color="gray600" numberOfLines={2}>
          {details}
        </Text>
        {!isHost && (
          <Text color="gray600" numberOfLines={1}>
            {t('host.title', { name: host.displayName })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
