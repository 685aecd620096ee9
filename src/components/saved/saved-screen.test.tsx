import { fireEvent, screen } from '@testing-library/react-native';

import { createListing, createListingPage, createListingSummary } from '@/test/fixtures/listing';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';
import { EMPTY_FILTERS } from '@/utils/search-filters';

import { ComparisonScreen } from './comparison-screen';
import { SaveListingButton } from './save-listing-button';
import { SavedScreen } from './saved-screen';
import { SearchAlertButton } from './search-alert-button';

test('a saved room that is taken says so', async () => {
  mockApi('GET /saved/listings', createListingPage([createListingSummary({ status: 'filled' })]));
  renderScreen(<SavedScreen />);

  expect(await screen.findByText('Taken')).toBeOnTheScreen();
});

test('a fourth room cannot join the comparison', async () => {
  const listings = ['a', 'b', 'c', 'd'].map((id) => createListingSummary({ id }));
  mockApi('GET /saved/listings', createListingPage(listings));
  renderScreen(<SavedScreen />);

  for (const checkbox of await screen.findAllByRole('checkbox')) fireEvent.press(checkbox);

  expect(screen.getByRole('button', { name: 'Compare 3 rooms' })).toBeOnTheScreen();
  expect(screen.getByText('You can compare up to three rooms.')).toBeOnTheScreen();
});

test('the lowest weekly cost includes estimated bills', async () => {
  const listings = [
    createListing({
      id: '0',
      suburb: 'Coogee',
      rentWeekly: 300,
      billsIncluded: false,
      billsWeeklyEstimate: 40,
    }),
    createListing({ id: '1', suburb: 'Randwick', rentWeekly: 320, billsIncluded: true }),
  ];
  mockApi('GET /listings/{id}', ({ path }) => listings.find(({ id }) => path.endsWith(id)));
  renderScreen(<ComparisonScreen />, { route: 'saved/compare', url: '/saved/compare?ids=0,1' });

  expect(await screen.findByLabelText('Coogee, about $340')).toBeOnTheScreen();
  expect(screen.getByLabelText('Randwick, $320, lowest')).toBeOnTheScreen();
});

test('a failed save reverts the heart and names the cause', async () => {
  mockApi('GET /saved/listing-ids', createPage([]));
  mockApiProblem('PUT /saved/listings/{id}', 'saved_limit_reached', {
    parameters: { maximum: 200 },
  });
  renderScreen(<SaveListingButton listingId="a" />);
  await flushUpdates();

  fireEvent.press(screen.getByRole('button', { name: 'Save room' }));

  expect(await screen.findByText(/You can keep up to 200/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save room' })).toBeOnTheScreen();
});

test('a search that is already saved offers to turn its alert off', async () => {
  const filter = { state: 'NSW', maxRentWeekly: 300 } as const;
  mockApi(
    'GET /saved/searches',
    createPage([{ id: 'a', filter, createdAt: '2027-01-11T00:00:00Z' }]),
  );
  renderScreen(<SearchAlertButton criteria={{ ...EMPTY_FILTERS, campusId: null, ...filter }} />);

  expect(await screen.findByText('Alert is on · Turn off')).toBeOnTheScreen();
});
