import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/api/generated';
import { openListing } from '@/components/listing/open-listing';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconText } from '@/components/ui/icon-text';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentUser } from '@/queries/use-current-user';

import { AddressSection } from './address-section';
import { HostActions, SeekerActions } from './inspection-actions';
import { InspectionSummary } from './inspection-summary';
import { openSlotManager } from './open-slot-manager';
import { SeekerRow } from './seeker-row';

export function InspectionCard({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation('inspections');
  const { listing, host, reason } = inspection;
  const isHost = useCurrentUser().id === host.id;
  const summary = <InspectionSummary inspection={inspection} />;

  return (
    <Card>
      {listing.status === 'removed' ? (
        summary
      ) : (
        <Touchable
          role="link"
          onPress={() => (isHost ? openSlotManager(listing.id) : openListing(listing.id))}
        >
          {summary}
        </Touchable>
      )}
      {reason && <IconText icon={Info}>{t(`reason.${reason}`)}</IconText>}
      {isHost ? (
        <>
          <Divider />
          <SeekerRow inspection={inspection} />
          <HostActions inspection={inspection} />
        </>
      ) : (
        <>
          <AddressSection inspection={inspection} />
          <SeekerActions inspection={inspection} />
        </>
      )}
    </Card>
  );
}
