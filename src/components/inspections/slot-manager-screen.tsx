import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Footer } from '@/components/ui/footer';
import { PanelScreen } from '@/components/ui/panel-screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { useSlotSchedule } from '@/queries/use-slots';
import { hasErrorCode } from '@/utils/api-error';
import { navigateBack } from '@/utils/navigate-back';

import { AddSlotsSheet } from './add-slots-sheet';
import { SlotList } from './slot-list';

function SlotManager({ listingId }: { listingId: string }) {
  const { t } = useTranslation(['inspections', 'listing']);
  const query = useSlotSchedule(listingId);
  const addSheet = useDisclosure();
  const requireVerification = useRequireVerification();
  const schedule = query.data;

  if (hasErrorCode(query.error, 'listing_not_found')) {
    return (
      <EmptyState
        illustration="empty-search"
        title={t('listing:missing.title')}
        action={{ label: t('listing:missing.action'), onPress: navigateBack }}
      />
    );
  }
  if (query.isPending) return <SkeletonList variant="card" />;
  if (!schedule) return <ErrorState error={query.error} onRetry={query.refetch} />;

  const canAddSlots = schedule.listing.status !== 'draft' && schedule.listing.status !== 'filled';
  return (
    <>
      <SlotList schedule={schedule} query={query} />
      {canAddSlots && (
        <Footer isRaised>
          <Button
            label={t('slots.add')}
            icon={Plus}
            onPress={() => requireVerification(addSheet.open)}
          />
        </Footer>
      )}
      <AddSlotsSheet schedule={schedule} isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </>
  );
}

export function SlotManagerScreen() {
  const { t } = useTranslation('inspections');
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <PanelScreen title={t('slots.title')} navigation="back">
      <SlotManager listingId={id} />
    </PanelScreen>
  );
}
