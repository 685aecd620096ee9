/** @jest-environment ./test/kathmandu-environment.ts */
import { fireEvent, screen } from '@testing-library/react-native';

import { createInspection, createSlot, mockInspections, NOW } from '@/test/fixtures/inspection';
import { createListing } from '@/test/fixtures/listing';
import { createPage, mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';
import { formatStart } from '@/utils/inspections';
import { listFreeStarts } from '@/utils/slot-times';

import { InspectionsScreen } from './inspections-screen';
import { RequestInspectionButton } from './request-inspection-button';

test('10:00 in Sydney reads as 10:00, labelled as Sydney time', async () => {
  mockInspections(createInspection());

  renderScreen(<InspectionsScreen />);

  expect(await screen.findByText('Mon 1 Feb, 10:00 am')).toBeOnTheScreen();
  expect(screen.getByText('Sydney time')).toBeOnTheScreen();
});

test('a slot is listed under its day in Sydney when the device is on the day before', async () => {
  mockInspections();
  mockApi(
    'GET /listings/{id}/slots',
    createPage([createSlot({ startsAt: '2027-01-31T17:00:00Z' })]),
  );
  renderScreen(<RequestInspectionButton listing={createListing()} />);

  fireEvent.press(await screen.findByText('Request inspection'));

  expect(await screen.findByRole('radio', { name: 'Mon 1 Feb' })).toBeChecked();
});

test.each([
  ['Australia/Sydney', '2027-04-02T23:00:00Z', '10:00 am (Sydney time)'],
  ['Australia/Sydney', '2027-04-04T00:00:00Z', '10:00 am (Sydney time)'],
  ['Australia/Melbourne', '2027-04-04T00:00:00Z', '10:00 am (Melbourne time)'],
  ['Australia/Brisbane', '2027-04-03T00:00:00Z', '10:00 am (Brisbane time)'],
  ['Australia/Adelaide', '2027-04-04T00:30:00Z', '10:00 am (Adelaide time)'],
  ['Australia/Perth', '2027-04-03T02:00:00Z', '10:00 am (Perth time)'],
])('in %s, %s reads %s', (timeZone, startsAt, expected) => {
  expect(formatStart({ timeZone, startsAt }, 'time')).toBe(expected);
});

test('a host is offered only the local times that are neither past nor taken', () => {
  jest.useFakeTimers({ now: NOW });
  const takenSlots = [createSlot({ startsAt: '2027-01-11T01:50:00Z' })];

  const actual = listFreeStarts(
    { date: '2027-01-11', timeZone: 'Australia/Perth', durationMin: 60, takenSlots },
    'morning',
  );

  expect(actual.map(({ time }) => time)).toEqual(['11:00']);
});
