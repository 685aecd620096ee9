import { useTranslation } from 'react-i18next';

import type { HostListing } from '@/api/generated';
import { DashboardInspections } from '@/components/inspections/dashboard-inspections';
import { openSlotManager } from '@/components/inspections/open-slot-manager';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';

/** "Manage slots" asks which listing when the host has several live ones. */
export function UpcomingInspections({ listings }: { listings: HostListing[] }) {
  const { t } = useTranslation('dashboard');
  const listingSheet = useDisclosure();
  const liveListings = listings.filter(({ status }) => status === 'live');
  const [firstListing] = liveListings;

  return (
    <>
      <DashboardInspections
        onManageSlots={
          firstListing &&
          (liveListings.length > 1 ? listingSheet.open : () => openSlotManager(firstListing.id))
        }
      />
      <OptionSheet
        isOpen={listingSheet.isOpen}
        onClose={listingSheet.close}
        title={t('chooseListing')}
        options={liveListings.map(({ id, content, suburb }) => ({
          value: id,
          label: content.title ?? t('untitled'),
          description: suburb?.name,
        }))}
        value={null}
        onSelect={openSlotManager}
      />
    </>
  );
}
