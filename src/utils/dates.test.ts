import { i18n } from '@/i18n/i18n';
import {
  formatCalendarDate,
  formatInstant,
  formatRelativeTime,
  isDeviceTimeZone,
  parseCalendarDate,
  toCalendarDate,
} from '@/utils/dates';

const SYDNEY_MORNING = '2027-01-31T23:00:00Z';

test('a calendar date is local midnight, so that no device zone shifts its day', () => {
  expect(parseCalendarDate('2027-02-01')).toEqual(new Date(2027, 1, 1));
});

test('a calendar date is formatted as its own day', () => {
  expect(formatCalendarDate('2027-02-01')).toBe('1 Feb 2027');
});

test('an instant is shown in the given zone', () => {
  expect(formatInstant(SYDNEY_MORNING, 'dateTime', 'Australia/Perth')).toBe('Mon 1 Feb, 7:00 am');
});

test('the calendar date of an instant depends on the given zone', () => {
  expect(toCalendarDate('2027-02-01T14:00:00Z', 'Australia/Perth')).toBe('2027-02-01');
});

test('a zone with another offset is not the device zone', () => {
  expect(isDeviceTimeZone('Asia/Kathmandu', SYDNEY_MORNING)).toBe(false);
});

test.each([
  ['zh', '2027年2月1日'],
  ['ne', '1 फेब्रुअरी 2027'],
  ['ko', '2027년 2월 1일'],
])('a date in %s reads %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatCalendarDate('2027-02-01')).toBe(expected);
});

test.each([
  ['en', '5 minutes ago'],
  ['hi', '5 मिनट पहले'],
  ['ne', '5 मिनेट अघि'],
])('a relative time in %s reads %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatRelativeTime('2027-02-01T10:00:00Z', new Date('2027-02-01T10:05:00Z'))).toBe(
    expected,
  );
});
