import { act, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import type { Listing, ListingTranslation, User } from '@/api/generated';
import { ListingScreen } from '@/components/listing/listing-screen';
import { listingKeys } from '@/queries/keys/listings';
import { createCampus, createListing } from '@/test/fixtures/listing';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';
import { pressByRole } from '@/test/render-search';

const LISTING = createListing();
const ADDRESS = {
  addressLine: '14 Wattlebird Lane',
  suburb: 'Kingsford',
  state: 'NSW',
  postcode: '2032',
  lat: -33.923,
  lng: 151.226,
} as const;
const TRANSLATION: ListingTranslation = {
  status: 'translated',
  title: 'Habitación soleada',
  description: 'Una habitación tranquila.',
  billsNote: '',
  houseRules: [],
};

async function renderListing(overrides: Partial<Listing> = {}, userOverrides: Partial<User> = {}) {
  mockApi('GET /campuses', createPage([createCampus()]));
  mockApi('GET /listings/{id}', createListing(overrides));
  const view = renderScreen(<ListingScreen />, {
    user: createUser(userOverrides),
    route: 'listings/[id]',
    url: `/listings/${LISTING.id}`,
  });
  await flushUpdates(100);
  await flushUpdates(100);
  return view;
}

test('the rent, bond and available date are shown', async () => {
  await renderListing();

  expect(screen.getByText('$320/week')).toBeOnTheScreen();
  expect(screen.getByText('$1,280')).toBeOnTheScreen();
  expect(screen.getByText('1 Feb')).toBeOnTheScreen();
});

test('a past available date reads as now', async () => {
  await renderListing({ availableFrom: '2020-01-01' });

  expect(screen.getByText('Now')).toBeOnTheScreen();
});

test('without an address, the map has a 500 m circle and no pin', async () => {
  await renderListing();

  expect(screen.getByTestId('map').props.circle).toMatchObject({
    center: LISTING.approximateLocation,
    radiusMeters: 500,
  });
  expect(screen.getByTestId('map')).not.toHaveProp('pin');
});

test('a revealed address is shown with its pin', async () => {
  await renderListing({ address: ADDRESS });

  expect(screen.getByText(ADDRESS.addressLine)).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.pin.coordinates).toEqual({
    lat: ADDRESS.lat,
    lng: ADDRESS.lng,
  });
});

test('extra bills are added to the rent', async () => {
  await renderListing({ billsIncluded: false, billsWeeklyEstimate: 25 });

  expect(screen.getByText('That’s about $345/week with rent.')).toBeOnTheScreen();
});

test("preset rules are localised beside the host's own", async () => {
  await renderListing({ language: 'es', houseRules: ['Riega las plantas'] }, { language: 'es' });

  expect(screen.getByText('No fumar')).toBeOnTheScreen();
  expect(screen.getByText('Riega las plantas')).toBeOnTheScreen();
});

test("the host's text appears in the reader's language", async () => {
  mockApi('GET /listings/{id}/translation', TRANSLATION);

  await renderListing({}, { language: 'es' });

  expect(screen.getByText(TRANSLATION.description)).toBeOnTheScreen();
});

test("Show original reveals the host's text", async () => {
  mockApi('GET /listings/{id}/translation', TRANSLATION);
  await renderListing({}, { language: 'es' });

  await pressByRole('button', 'Ver original');

  expect(screen.getByText(LISTING.description)).toBeOnTheScreen();
});

test('a failed translation shows the original with a note', async () => {
  mockApiProblem('GET /listings/{id}/translation', 'rate_limited', { status: 429 });

  await renderListing({}, { language: 'es' });

  expect(screen.getByText(LISTING.description)).toBeOnTheScreen();
  expect(screen.getByText('Traducción no disponible')).toBeOnTheScreen();
});

test("the payment warning links to the state's bond rules", async () => {
  const { getPathname, getSearchParams } = await renderListing({ state: 'VIC' });

  await pressByRole('link', 'Bond rules in VIC');

  expect(getPathname()).toBe('/bond');
  expect(getSearchParams()).toMatchObject({ state: 'VIC' });
});

test('the gallery opens full screen', async () => {
  await renderListing();

  await pressByRole('button', 'View photos full screen');

  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
});

test('the video loads only when its button is pressed', async () => {
  const player = {
    status: 'readyToPlay',
    play: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  };
  (useVideoPlayer as jest.Mock).mockReturnValue(player);
  await renderListing({ video: { key: 'video-1', durationSec: 72 } });
  expect(useVideoPlayer).not.toHaveBeenCalled();

  await pressByRole('button', 'Verified video');

  expect(useVideoPlayer).toHaveBeenCalledWith({ uri: expect.stringContaining('/media/video-1') });
});

test('a taken room says so', async () => {
  await renderListing({ status: 'filled' });

  expect(screen.getByText('This room is taken')).toBeOnTheScreen();
});

test('the owner can edit the listing', async () => {
  const { getPathname } = await renderListing({}, { id: LISTING.host.id, role: 'host' });

  await pressByRole('button', 'Edit listing');

  expect(getPathname()).toBe(`/listings/${LISTING.id}/edit`);
});

test('a listing that is removed while open loses its cached content', async () => {
  const { queryClient } = await renderListing({ address: ADDRESS });
  mockApiProblem('GET /listings/{id}', 'listing_not_found', { status: 404 });

  act(() => void queryClient.invalidateQueries({ queryKey: listingKeys.all }));
  await flushUpdates(100);

  expect(screen.getByText('This room is no longer listed')).toBeOnTheScreen();
  expect(screen.queryByText(ADDRESS.addressLine)).not.toBeOnTheScreen();
});
