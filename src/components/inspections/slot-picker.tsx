import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Slot } from '@/api/generated';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { toCalendarDate } from '@/utils/dates';

import { DayPicker } from './day-picker';
import { TimePicker } from './time-picker';

type SlotPickerProps = {
  /** Earliest first. */
  slots: Slot[];
  timeZone: string;
  value: Slot | undefined;
  onChange: (slotId: string | undefined) => void;
};

export function SlotPicker({ slots, timeZone, value, onChange }: SlotPickerProps) {
  const { t } = useTranslation('inspections');
  const [chosenDate, setChosenDate] = useState<string>();
  const getDate = (slot: Slot) => toCalendarDate(slot.startsAt, timeZone);
  const dates = [...new Set(slots.map(getDate))];
  const preferredDate = value ? getDate(value) : chosenDate;
  const date = dates.find((candidate) => candidate === preferredDate) ?? dates[0];
  const daySlots = slots.filter((slot) => getDate(slot) === date);
  const durationMin = (value ?? daySlots[0])?.durationMin;

  if (!date) return null;
  return (
    <>
      <DayPicker
        dates={dates}
        value={date}
        onChange={(newDate) => {
          setChosenDate(newDate);
          if (newDate !== date) onChange(undefined);
        }}
      />
      <Column gap="xs">
        <SectionHeading
          size="small"
          title={t('pickTime')}
          detail={t('duration', { minutes: durationMin })}
        />
        <TimePicker
          role="radio"
          options={daySlots.map(({ id, startsAt }) => ({ value: id, startsAt }))}
          timeZone={timeZone}
          selectedValues={[value?.id]}
          onPress={onChange}
        />
      </Column>
    </>
  );
}
