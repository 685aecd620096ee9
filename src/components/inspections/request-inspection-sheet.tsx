import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectionRequest, Listing } from '@/api/generated';
import { MessageHostButton } from '@/components/chat/message-host-button';
import { ListingRow } from '@/components/listing/listing-row';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { FieldError } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useRequestInspection } from '@/queries/use-inspections';
import { useOpenSlots } from '@/queries/use-slots';
import { formatInstant } from '@/utils/dates';
import { formatStart } from '@/utils/inspections';
import { createUuid } from '@/utils/uuid';

import { openInspections } from './open-inspections';
import { SlotPicker } from './slot-picker';

type RequestInspectionSheetProps = {
  listing: Listing;
  isOpen: boolean;
  onClose: () => void;
};

function OpenSlots({
  listing,
  query,
  children,
}: {
  listing: Listing;
  query: ReturnType<typeof useOpenSlots>;
  children: ReactNode;
}) {
  const { t } = useTranslation('inspections');

  if (query.isPending) {
    return (
      <SkeletonGroup>
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock height={76} radius={radii.card} />
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock height={96} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  if (!query.data)
    return <ErrorState layout="compact" error={query.error} onRetry={query.refetch} />;
  if (query.data.length > 0) return children;
  return (
    <EmptyState
      layout="compact"
      illustration="empty-inspections"
      title={t('request.noSlotsTitle')}
      message={t('request.noSlotsMessage', { name: listing.host.displayName })}
    />
  );
}

export function RequestInspectionSheet({ listing, isOpen, onClose }: RequestInspectionSheetProps) {
  const { t } = useTranslation(['inspections', 'listing', 'ui']);
  const slotsQuery = useOpenSlots(listing.id, isOpen);
  const mutation = useRequestInspection();
  const [request, setRequest] = useState<InspectionRequest>();
  const { timeZone } = listing;
  const name = listing.host.displayName;
  const slot = slotsQuery.data?.find(({ id }) => id === request?.slotId);

  function selectSlot(slotId: string | undefined) {
    if (mutation.isPending) return;
    mutation.reset();
    setRequest(slotId ? { id: createUuid(), slotId } : undefined);
  }

  function renderFooter() {
    if (!slotsQuery.data) return null;
    if (slotsQuery.data.length === 0) {
      return (
        <MessageHostButton listing={listing} label={t('request.askForTime')} variant="primary" />
      );
    }
    return (
      <>
        <FieldError message={getMutationErrorMessage(mutation)} />
        <Button
          label={
            slot
              ? t('request.submit', { time: formatInstant(slot.startsAt, 'dateTime', timeZone) })
              : t('pickTime')
          }
          disabled={!slot}
          isLoading={mutation.isPending}
          onPress={() => request && mutation.mutate(request)}
        />
        <Text variant="caption" color="gray600" align="center">
          {t('request.free')}
        </Text>
      </>
    );
  }

  if (mutation.isSuccess) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('request.sentTitle')}
        isTitleHidden
        footer={
          <ButtonRow>
            <Button label={t('request.viewAll')} variant="outline" onPress={openInspections} />
            <Button label={t('ui:done')} onPress={onClose} />
          </ButtonRow>
        }
      >
        <EmptyState
          layout="compact"
          illustration="success"
          title={t('request.sentTitle')}
          message={t('request.sentMessage', { name })}
        >
          <Tag icon={CalendarClock} label={formatStart(mutation.data)} />
        </EmptyState>
      </Sheet>
    );
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('request.title')} footer={renderFooter()}>
      <ListingRow
        listing={{ ...listing, photoKey: listing.photos[0] ?? null }}
        subtitle={`${listing.suburb} · ${t('listing:host.title', { name })}`}
      />
      <Divider />
      <OpenSlots listing={listing} query={slotsQuery}>
        <SlotPicker
          slots={slotsQuery.data ?? []}
          timeZone={timeZone}
          value={slot}
          onChange={selectSlot}
        />
        <Notice tone="info" icon={LockKeyhole} message={t('request.addressNote', { name })} />
      </OpenSlots>
    </Sheet>
  );
}
