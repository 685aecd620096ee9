import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { meKeys } from '@/queries/keys/me';
import { createListingPage, createListingSummary, createSuburb } from '@/test/fixtures/listing';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiPending, mockApiProblem } from '@/test/mock-api';
import { flushUpdates } from '@/test/render-screen';
import { PERTH_CAMPUS, pressByRole, renderSearch, SYDNEY_CAMPUS } from '@/test/render-search';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: -33.868819, longitude: 151.209295 },
  })),
}));

const LISTING = createListingSummary();

function mockListings(...items: (typeof LISTING)[]) {
  return mockApi('GET /listings', createListingPage(items));
}

function mockLocationPermission(granted: boolean) {
  const status = (granted ? 'granted' : 'denied') as Location.PermissionStatus;
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted, status, canAskAgain: true, expires: 'never' });
}

async function selectSort(name: string) {
  await pressByRole('button', /^Sort by/);
  await pressByRole('radio', name);
}

test('the first load shows a skeleton', async () => {
  mockApiPending('GET /listings');

  await renderSearch();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test("the search starts at the profile's campus", async () => {
  const requestSpy = mockListings(LISTING);

  await renderSearch();

  expect(requestSpy.mock.lastCall?.[0].query).toEqual({
    campusId: SYDNEY_CAMPUS.id,
    sort: 'newest',
  });
});

test.each([
  [{ commuteSource: 'estimate' }, 'about 18 min to UNSW Kensington'],
  [{ commuteSource: 'timetable' }, '18 min to UNSW Kensington'],
  [{ commuteMinutes: null }, 'Commute unavailable'],
] as const)('a card with %j reads "%s"', async (overrides, expected) => {
  mockListings(createListingSummary(overrides));

  await renderSearch();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a card opens its listing with the searched campus', async () => {
  mockListings(LISTING);
  const { getPathname, getSearchParams } = await renderSearch();

  await pressByRole('link', /Kingsford/);

  expect(getPathname()).toBe(`/listings/${LISTING.id}`);
  expect(getSearchParams()).toMatchObject({ campusId: SYDNEY_CAMPUS.id });
});

test('the end of the list loads the next page', async () => {
  mockApi('GET /listings', ({ query }) =>
    query.cursor === 'page-2'
      ? createListingPage([createListingSummary({ id: 'second', suburb: 'Coogee' })])
      : createListingPage([LISTING], { nextCursor: 'page-2', totalCount: 2 }),
  );
  await renderSearch();

  fireEvent(screen.getByTestId('search-results'), 'endReached');
  await flushUpdates(100);

  expect(screen.getByText('Coogee')).toBeOnTheScreen();
});

test('a capped count reads as a lower bound', async () => {
  mockApi('GET /listings', createListingPage([LISTING], { totalCount: 1000 }));

  await renderSearch();

  expect(screen.getByText('1000+ rooms')).toBeOnTheScreen();
});

test('a server error can be retried', async () => {
  mockApiProblem('GET /listings', 'internal_error', { status: 500 });
  await renderSearch();
  await flushUpdates(2000);
  mockListings(LISTING);

  await pressByRole('button', 'Try again');

  expect(screen.getByText(LISTING.title)).toBeOnTheScreen();
});

test("an invalid filter is named in the user's language", async () => {
  mockApiProblem('GET /listings', 'validation_failed', {
    errors: [{ field: 'maxRentWeekly', code: 'field_too_large', parameters: { maximum: 2000 } }],
  });

  await renderSearch({ language: 'es' });

  expect(screen.getByText(/^Alquiler máximo: .*2000/)).toBeOnTheScreen();
});

test('sorting by distance sends the device position rounded to about 100 m', async () => {
  const requestSpy = mockListings(LISTING);
  mockLocationPermission(true);
  await renderSearch();

  await selectSort('Nearest to me');

  expect(requestSpy.mock.lastCall?.[0].query).toMatchObject({
    sort: 'distance',
    lat: '-33.869',
    lng: '151.209',
  });
});

test('a denied location sorts by distance from the campus', async () => {
  const requestSpy = mockListings(LISTING);
  mockLocationPermission(false);
  await renderSearch();

  await selectSort('Nearest to me');

  expect(requestSpy.mock.lastCall?.[0].query).toEqual({
    campusId: SYDNEY_CAMPUS.id,
    sort: 'distance',
  });
  expect(screen.getByText('Location is off. Using your campus.')).toBeOnTheScreen();
});

test('the sort is stored on the device', async () => {
  mockListings(LISTING);
  await renderSearch();

  await selectSort('Lowest rent');

  expect(await AsyncStorage.getItem('user:search')).toContain('"sort":"rent"');
});

test('the header changes the campus', async () => {
  const requestSpy = mockListings(LISTING);
  await renderSearch();

  await pressByRole('button', /Rooms near/);
  await pressByRole('radio', /UWA Crawley/);

  expect(requestSpy.mock.lastCall?.[0].query.campusId).toBe(PERTH_CAMPUS.id);
});

test('a new profile campus replaces the stored one', async () => {
  const requestSpy = mockListings(LISTING);
  const { queryClient } = await renderSearch();
  await pressByRole('button', /Rooms near/);
  await pressByRole('radio', /UNSW Kensington/);

  act(
    () => void queryClient.setQueryData(meKeys.current, createUser({ campusId: PERTH_CAMPUS.id })),
  );
  await flushUpdates(100);

  expect(requestSpy.mock.lastCall?.[0].query.campusId).toBe(PERTH_CAMPUS.id);
});

test('a chosen suburb narrows the search', async () => {
  const requestSpy = mockListings(LISTING);
  mockApi('GET /suburbs', createPage([createSuburb({ id: 7, name: 'Coogee' })]));
  await renderSearch();

  await pressByRole('button', 'Search a suburb');
  await pressByRole('radio', /Coogee/);

  expect(requestSpy.mock.lastCall?.[0].query.suburbId).toBe('7');
});

test('a campus without rooms offers its whole state', async () => {
  const requestSpy = mockListings();
  await renderSearch();

  await pressByRole('button', 'Search all of NSW');

  expect(requestSpy.mock.lastCall?.[0].query).toEqual({ state: 'NSW', sort: 'newest' });
});
