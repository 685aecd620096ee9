import { fireEvent, screen } from '@testing-library/react-native';

import { createListingPage, createListingSummary } from '@/test/fixtures/listing';
import { mockApi } from '@/test/mock-api';
import { flushUpdates } from '@/test/render-screen';
import { pressByRole, renderSearch } from '@/test/render-search';

const LISTING = createListingSummary();
const COLOCATED_LISTING = createListingSummary({ id: 'colocated-listing', rentWeekly: 410 });

async function renderMap(listings = [LISTING]) {
  const requestSpy = mockApi('GET /listings', ({ query }) =>
    createListingPage(query.bounds ? [] : listings),
  );
  await renderSearch();
  await pressByRole('tab', 'Map');
  return requestSpy;
}

async function moveMap() {
  fireEvent(screen.getByTestId('map'), 'boundsChange', {
    south: -34,
    west: 151,
    north: -33.9,
    east: 151.1,
  });
  await flushUpdates(100);
}

test('a rent marker sits on the approximate location', async () => {
  await renderMap();

  expect(screen.getByTestId('map').props.priceMarkers).toMatchObject([
    { label: '$320', coordinates: LISTING.approximateLocation },
  ]);
});

test('a selected marker shows its 500 m circle and its card', async () => {
  await renderMap();

  fireEvent(screen.getByTestId('map'), 'priceMarkerPress', LISTING.id);

  expect(screen.getByTestId('map')).toHaveProp('circle', {
    center: LISTING.approximateLocation,
    radiusMeters: 500,
  });
  expect(screen.getByRole('link', { name: /Kingsford/ })).toBeOnTheScreen();
});

test('listings at one location share a marker that counts them', async () => {
  await renderMap([LISTING, COLOCATED_LISTING]);

  expect(screen.getByTestId('map').props.priceMarkers).toMatchObject([{ badge: '2' }]);
});

test('a second press on a shared marker selects its next listing', async () => {
  await renderMap([LISTING, COLOCATED_LISTING]);

  fireEvent(screen.getByTestId('map'), 'priceMarkerPress', LISTING.id);
  fireEvent(screen.getByTestId('map'), 'priceMarkerPress', LISTING.id);

  expect(screen.getByRole('link', { name: /\$410/ })).toBeOnTheScreen();
});

test('moving the map searches the visible bounds', async () => {
  const requestSpy = await renderMap();

  await moveMap();

  expect(requestSpy.mock.lastCall?.[0].query.bounds).toBe('-34,151,-33.9,151.1');
});

test('an empty area leaves the camera where it is', async () => {
  await renderMap();
  const expected: unknown = screen.getByTestId('map').props.camera;

  await moveMap();

  expect(screen.getByTestId('map')).toHaveProp('camera', expected);
});
