import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { inspectionKeys } from '@/queries/keys/inspections';
import {
  ADDRESS,
  createConfirmedInspection,
  createInspection,
  HOST_USER,
  mockInspections,
} from '@/test/fixtures/inspection';
import { createPage, mockApi, mockApiNetworkError, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

import { InspectionsScreen } from './inspections-screen';

const FUTURE = { startsAt: '2099-01-31T23:00:00Z' };

async function openDetails() {
  mockInspections(createConfirmedInspection(FUTURE));
  const rendered = renderScreen(<InspectionsScreen />);
  fireEvent.press(await screen.findByText('Map, checklist and sharing'));
  return rendered;
}

beforeEach(() => void mockApi('GET /listings/{id}/address', ADDRESS));

test('confirming an accepted inspection reveals the address', async () => {
  mockInspections(createInspection({ ...FUTURE, status: 'accepted' }));
  mockApi('POST /inspections/{id}/confirm', createConfirmedInspection(FUTURE));
  renderScreen(<InspectionsScreen />);
  await screen.findByText('Address locked');
  mockInspections(createConfirmedInspection(FUTURE));

  fireEvent.press(screen.getByText('Confirm inspection'));

  expect(await screen.findByText(ADDRESS.addressLine)).toBeOnTheScreen();
});

test('a lost race says that the inspection has changed', async () => {
  mockInspections(createInspection({ ...FUTURE, status: 'accepted' }));
  mockApiProblem('POST /inspections/{id}/confirm', 'inspection_status_conflict', { status: 409 });
  renderScreen(<InspectionsScreen />);

  fireEvent.press(await screen.findByText('Confirm inspection'));

  expect(await screen.findByText(/has just changed/)).toBeOnTheScreen();
});

test('cancelling drops the stored address even if the refetch fails', async () => {
  mockInspections(createConfirmedInspection(FUTURE));
  mockApi('POST /inspections/{id}/cancel', createInspection({ status: 'cancelled' }));
  const { queryClient } = renderScreen(<InspectionsScreen />);
  fireEvent.press(await screen.findByText('Cancel'));
  mockApiNetworkError('GET /inspections');

  fireEvent.press(screen.getByText('Cancel inspection'));

  await screen.findByText('Inspection cancelled.');
  expect(JSON.stringify(queryClient.getQueryData(inspectionKeys.list('upcoming')))).not.toContain(
    ADDRESS.addressLine,
  );
});

test('a 403 on the address hides it and drops its stored copy', async () => {
  mockApiProblem('GET /listings/{id}/address', 'address_hidden', { status: 403 });
  const { queryClient } = await openDetails();
  mockApiNetworkError('GET /inspections');

  await screen.findAllByText('This address is no longer available.');

  expect(JSON.stringify(queryClient.getQueryData(inspectionKeys.list('upcoming')))).not.toContain(
    ADDRESS.addressLine,
  );
});

test('the address stays when its check fails for lack of a network', async () => {
  mockApiNetworkError('GET /listings/{id}/address');
  await openDetails();

  await flushUpdates(1000);

  expect(screen.getByText(ADDRESS.addressLine)).toBeOnTheScreen();
});

test('Open in Maps opens the exact coordinates', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockInspections(createConfirmedInspection(FUTURE));
  renderScreen(<InspectionsScreen />);

  fireEvent.press(await screen.findByText('Open in Maps'));

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('-33.9246,151.2274'));
});

test('sharing passes the time, address and host to the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openDetails();

  fireEvent.press(await screen.findByText('Tell a friend where you’re going'));

  expect(share.mock.calls[0]?.[0].message).toContain(
    '10:00 am (Sydney time)\nWhere: 14 Wattlebird Lane, Kingsford NSW 2032\nHost: Mei Chen',
  );
});

test('a ticked checklist item is kept when the sheet reopens', async () => {
  await openDetails();
  fireEvent.press(await screen.findByText('Doors and windows lock'));

  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByText('Map, checklist and sharing'));

  expect(await screen.findByRole('checkbox', { name: 'Doors and windows lock' })).toBeChecked();
});

test('an inspection that has started cannot be cancelled', async () => {
  mockInspections(createConfirmedInspection({ startsAt: '2020-01-01T00:00:00Z' }));
  renderScreen(<InspectionsScreen />);

  await screen.findByText('Confirmed');

  expect(screen.queryByText('Cancel')).toBeNull();
});

test('a completed inspection leads to the Bond Guide of its state', async () => {
  mockApi('GET /inspections', ({ query }) =>
    createPage(query.period === 'past' ? [createConfirmedInspection({ status: 'completed' })] : []),
  );
  const { getSearchParams } = renderScreen(<InspectionsScreen />);
  fireEvent.press(await screen.findByText('Past'));

  fireEvent.press(await screen.findByText('Bond Guide'));

  expect(getSearchParams()).toMatchObject({ state: 'NSW' });
});

test('a student who sublets can accept a request', async () => {
  mockInspections(createInspection(FUTURE));
  const accept = mockApi('POST /inspections/{id}/accept', createInspection({ status: 'accepted' }));
  renderScreen(<InspectionsScreen />, { user: { ...HOST_USER, role: 'student' } });

  fireEvent.press(await screen.findByText('Accept'));

  await waitFor(() => expect(accept).toHaveBeenCalledTimes(1));
});
