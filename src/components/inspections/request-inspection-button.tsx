import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { useCurrentUser } from '@/queries/use-current-user';
import { useInspections } from '@/queries/use-inspections';

import { AddressSection } from './address-section';
import { SeekerActions } from './inspection-actions';
import { InspectionSummary } from './inspection-summary';
import { RequestInspectionSheet } from './request-inspection-sheet';

/** Opens the slot picker, or the user's active inspection of this listing if there is one. */
export function RequestInspectionButton({ listing }: { listing: Listing }) {
  const { t } = useTranslation('inspections');
  const { role } = useCurrentUser();
  const requireVerification = useRequireVerification();
  const inspection = useInspections('upcoming').data?.find(
    (item) => item.listing.id === listing.id,
  );
  const [openSheet, setOpenSheet] = useState<'request' | 'status'>();
  // Each opening starts a new request, without the last one's result.
  const [requestKey, setRequestKey] = useState(0);
  const closeSheet = () => setOpenSheet(undefined);

  function openRequestSheet() {
    setRequestKey(requestKey + 1);
    setOpenSheet('request');
  }

  if (role === 'moderator') return null;
  return (
    <>
      {inspection ? (
        <Button
          label={t(`request.active.${inspection.status === 'requested' ? 'waiting' : 'booked'}`)}
          icon={CalendarClock}
          onPress={() => setOpenSheet('status')}
        />
      ) : (
        <Button label={t('request.action')} onPress={() => requireVerification(openRequestSheet)} />
      )}
      <RequestInspectionSheet
        key={requestKey}
        listing={listing}
        isOpen={openSheet === 'request'}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'status' && Boolean(inspection)}
        onClose={closeSheet}
        title={t('request.active.booked')}
      >
        {inspection && (
          <>
            <InspectionSummary inspection={inspection} />
            <AddressSection inspection={inspection} />
            <SeekerActions inspection={inspection} />
          </>
        )}
      </Sheet>
    </>
  );
}
