import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotSchedule, SlotStart } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { FieldError } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useCreateSlots } from '@/queries/use-slots';
import { showSnackbar } from '@/stores/snackbar-store';
import {
  DAY_PERIODS,
  getLocalDate,
  listFreeStarts,
  listSelectableDates,
  SLOT_DURATIONS_MIN,
  type DayPeriod,
} from '@/utils/slot-times';
import { createUuid } from '@/utils/uuid';

import { DayPicker } from './day-picker';
import { TimePicker } from './time-picker';

const DEFAULT_DURATION_MIN = 30;

type AddSlotsSheetProps = { schedule: SlotSchedule; isOpen: boolean; onClose: () => void };

export function AddSlotsSheet({ schedule, isOpen, onClose }: AddSlotsSheetProps) {
  const { t } = useTranslation('inspections');
  const { listing, timeZone, slots } = schedule;
  const mutation = useCreateSlots(listing.id);
  const dates = listSelectableDates(timeZone);
  const [grid, setGrid] = useState(() => ({
    date: getLocalDate(timeZone, 1),
    durationMin: DEFAULT_DURATION_MIN,
  }));
  const [period, setPeriod] = useState<DayPeriod>('morning');
  const [selectedStarts, setSelectedStarts] = useState<SlotStart[]>([]);
  const listStarts = (dayPeriod: DayPeriod) =>
    listFreeStarts({ ...grid, timeZone, takenSlots: slots }, dayPeriod);
  const freeStarts = listStarts(period);
  // A selected time can pass, or be taken from another device, and then has no pill to unselect it.
  const freeTimes = DAY_PERIODS.flatMap(listStarts).map(({ time }) => time);
  const validStarts = selectedStarts.filter(({ time }) => freeTimes.includes(time));

  /** The selected times belong to one day and duration, so they do not carry over. */
  function changeGrid(change: Partial<typeof grid>) {
    const newGrid = { ...grid, ...change };
    if (newGrid.date === grid.date && newGrid.durationMin === grid.durationMin) return;
    setGrid(newGrid);
    setSelectedStarts([]);
  }

  function toggleTime(time: string) {
    const otherStarts = selectedStarts.filter((start) => start.time !== time);
    const wasSelected = otherStarts.length < selectedStarts.length;
    setSelectedStarts(wasSelected ? otherStarts : [...otherStarts, { id: createUuid(), time }]);
  }

  function handleSuccess() {
    setSelectedStarts([]);
    showSnackbar(t('slots.added'));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('slots.add')}
      isFooterRaised
      footer={
        <>
          <FieldError message={getMutationErrorMessage(mutation)} />
          <Button
            label={
              validStarts.length > 0
                ? t('slots.submit', { count: validStarts.length })
                : t('pickTime')
            }
            disabled={validStarts.length === 0}
            isLoading={mutation.isPending}
            onPress={() =>
              mutation.mutate({ ...grid, slots: validStarts }, { onSuccess: handleSuccess })
            }
          />
        </>
      }
    >
      <DayPicker dates={dates} value={grid.date} onChange={(date) => changeGrid({ date })} />
      <Column gap="sm">
        <SectionHeading size="small" title={t('slots.length')} />
        <ChipGroup
          layout="fill"
          options={SLOT_DURATIONS_MIN.map((minutes) => ({
            value: minutes,
            label: t('duration', { minutes }),
          }))}
          value={grid.durationMin}
          onChange={(durationMin) => changeGrid({ durationMin })}
        />
      </Column>
      <Column gap="sm">
        <SectionHeading size="small" title={t('slots.pickTimes')} />
        <SegmentedControl
          options={DAY_PERIODS.map((value) => ({ value, label: t(`slots.period.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {freeStarts.length === 0 && <Notice icon={Clock} message={t('slots.noFreeTimes')} />}
        <TimePicker
          role="checkbox"
          options={freeStarts.map(({ time, startsAt }) => ({ value: time, startsAt }))}
          timeZone={timeZone}
          selectedValues={selectedStarts.map(({ time }) => time)}
          onPress={toggleTime}
        />
      </Column>
    </Sheet>
  );
}
