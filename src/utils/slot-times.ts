import { TZDate } from '@date-fns/tz';
import type { Interval } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { format } from 'date-fns/format';

import type { Slot } from '@/api/generated';
import { parseCalendarDate, toCalendarDate } from '@/utils/dates';

export const SLOT_DURATIONS_MIN = [15, 20, 30, 60];

export const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

const PERIOD_HOURS: Record<DayPeriod, { start: number; end: number }> = {
  morning: { start: 8, end: 12 },
  afternoon: { start: 12, end: 17 },
  evening: { start: 17, end: 21 },
};

const SELECTABLE_DAY_COUNT = 60;

type SlotGrid = { date: string; timeZone: string; durationMin: number; takenSlots: Slot[] };

/** `time` is the `HH:mm` that the API expects. */
type FreeStart = { time: string; startsAt: Date };

function toInterval(startsAt: Date | string, durationMin: number): Interval {
  return { start: startsAt, end: addMinutes(startsAt, durationMin) };
}

/** Returns the calendar date that is `dayOffset` days after today in `timeZone`. */
export function getLocalDate(timeZone: string, dayOffset: number): string {
  const today = parseCalendarDate(toCalendarDate(new Date(), timeZone));
  return toCalendarDate(addDays(today, dayOffset));
}

export function listSelectableDates(timeZone: string): string[] {
  return Array.from({ length: SELECTABLE_DAY_COUNT }, (_, index) => getLocalDate(timeZone, index));
}

/** Returns the consecutive starts in `period` that are in the future and overlap no taken slot. */
export function listFreeStarts(grid: SlotGrid, period: DayPeriod): FreeStart[] {
  const { date, timeZone, durationMin, takenSlots } = grid;
  const { start, end } = PERIOD_HOURS[period];
  const day = parseCalendarDate(date);
  const firstStart = new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), start, timeZone);
  const takenIntervals = takenSlots.map((slot) => toInterval(slot.startsAt, slot.durationMin));
  const isFree = (startsAt: Date) =>
    !takenIntervals.some((taken) =>
      areIntervalsOverlapping(taken, toInterval(startsAt, durationMin)),
    );

  return Array.from({ length: ((end - start) * 60) / durationMin }, (_, index) =>
    addMinutes(firstStart, index * durationMin),
  )
    .filter((startsAt) => startsAt.getTime() > Date.now() && isFree(startsAt))
    .map((startsAt) => ({ time: format(startsAt, 'HH:mm'), startsAt }));
}
