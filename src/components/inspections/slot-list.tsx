import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Slot, SlotSchedule } from '@/api/generated';
import { ListingRow } from '@/components/listing/listing-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconText } from '@/components/ui/icon-text';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useSlotSchedule } from '@/queries/use-slots';
import { formatInstant, isDeviceTimeZone } from '@/utils/dates';
import { formatTimeZone } from '@/utils/inspections';

import { SlotCard } from './slot-card';

type SlotListProps = { schedule: SlotSchedule; query: ReturnType<typeof useSlotSchedule> };

type SlotRow = { slot: Slot; heading?: string };

/** Slots with an unanswered request come first; the others follow under their day. */
function createRows(
  { slots, inspections, timeZone }: SlotSchedule,
  requestsHeading: string,
): SlotRow[] {
  const hasRequest = (slot: Slot) =>
    inspections.some(({ slotId, status }) => slotId === slot.id && status === 'requested');
  const rows = [...slots.filter(hasRequest), ...slots.filter((slot) => !hasRequest(slot))].map(
    (slot) => {
      const day = formatInstant(slot.startsAt, 'weekdayDayMonth', timeZone);
      return { slot, heading: hasRequest(slot) ? `${requestsHeading} · ${day}` : day };
    },
  );
  return rows.map((row, index) =>
    row.heading === rows[index - 1]?.heading ? { slot: row.slot } : row,
  );
}

export function SlotList({ schedule, query }: SlotListProps) {
  const { t } = useTranslation('inspections');
  const { listing, slots, inspections, timeZone } = schedule;
  const isOtherZone = slots.some(({ startsAt }) => !isDeviceTimeZone(timeZone, startsAt));

  return (
    <PagedList
      query={query}
      data={createRows(schedule, t('slots.requests'))}
      keyExtractor={({ slot }) => slot.id}
      ItemSeparatorComponent={null}
      renderItem={({ item: { slot, heading } }) => (
        <Column key={slot.id} gap="sm" style={heading ? styles.firstRow : styles.row}>
          {heading && <SectionHeading size="small" title={heading} />}
          <SlotCard
            slot={slot}
            timeZone={timeZone}
            inspections={inspections.filter(({ slotId }) => slotId === slot.id)}
          />
        </Column>
      )}
      ListHeaderComponent={
        <Column gap="md">
          <ListingRow listing={listing} />
          {listing.status !== 'live' && (
            <Notice tone="info" icon={Info} message={t('slots.notLive')} />
          )}
          {isOtherZone && (
            <IconText icon={Globe} weight="medium" color="blue800">
              {formatTimeZone(timeZone)}
            </IconText>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          layout="inline"
          illustration="empty-inspections"
          title={t('slots.emptyTitle')}
          message={t('slots.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  firstRow: { paddingTop: spacing.gutter },
  row: { paddingTop: spacing.sm },
});
