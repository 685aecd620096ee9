import { fireEvent, screen } from '@testing-library/react-native';

import { CardPhotos } from '@/components/listing/card-photos';
import { createListingPage, createListingSummary } from '@/test/fixtures/listing';
import { mockApi } from '@/test/mock-api';
import { flushUpdates } from '@/test/render-screen';
import { pressByRole, renderSearch, SYDNEY_CAMPUS } from '@/test/render-search';

// Every render of a card renders its photos, so this spy counts row renders.
jest.mock('@/components/listing/card-photos', () => ({ CardPhotos: jest.fn(() => null) }));

const LISTING = createListingSummary();

/** Ensuites have no results, and other searches have 24 without a rent limit and 3 with one. */
async function renderOpenFilters() {
  const requestSpy = mockApi('GET /listings', ({ query }) =>
    query.roomType === 'ensuite'
      ? createListingPage([])
      : createListingPage([LISTING], { totalCount: query.maxRentWeekly ? 3 : 24 }),
  );
  await renderSearch();
  await pressByRole('button', 'Filters');
  return () =>
    requestSpy.mock.calls.map(([request]) => request.query).findLast((query) => !query.limit);
}

async function dragSlider(label: string, ...values: number[]) {
  const slider = screen.getByLabelText(label);
  fireEvent(slider, 'slidingStart', values[0]);
  values.forEach((value) => fireEvent(slider, 'valueChange', value));
  fireEvent(slider, 'slidingComplete', values.at(-1));
  await flushUpdates(100);
}

test('every filter reaches the request', async () => {
  const getLastSearch = await renderOpenFilters();

  await dragSlider('Maximum rent', 380);
  await dragSlider('Maximum commute', 30);
  await pressByRole('radio', 'Private');
  await pressByRole('button', /^Move-in date/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2099, 1, 1));
  await pressByRole('button', /^Household/);
  await pressByRole('radio', 'All women');
  await pressByRole('switch', 'Bills included');
  await pressByRole('switch', 'Furnished');
  await pressByRole('button', /^Show/);

  expect(getLastSearch()).toEqual({
    campusId: SYDNEY_CAMPUS.id,
    maxRentWeekly: '380',
    maxCommuteMinutes: '30',
    roomType: 'private',
    moveIn: '2099-02-01',
    householdGender: 'female',
    billsIncluded: 'true',
    furnished: 'true',
    sort: 'newest',
  });
});

test('the apply button counts the rooms that match the draft', async () => {
  await renderOpenFilters();

  await dragSlider('Maximum rent', 300);

  expect(screen.getByRole('button', { name: 'Show 3 rooms' })).toBeOnTheScreen();
});

test('moving a slider renders no list row', async () => {
  await renderOpenFilters();
  expect(CardPhotos).toHaveBeenCalled();
  jest.mocked(CardPhotos).mockClear();

  await dragSlider('Maximum rent', 600, 500, 400, 300);

  expect(CardPhotos).not.toHaveBeenCalled();
});

test('the end of a slider removes its limit', async () => {
  const getLastSearch = await renderOpenFilters();

  await dragSlider('Maximum commute', 30);
  await dragSlider('Maximum commute', 95);
  await pressByRole('button', /^Show/);

  expect(getLastSearch()).not.toHaveProperty('maxCommuteMinutes');
});

test('the collapse control closes the panel and keeps the results', async () => {
  await renderOpenFilters();

  await pressByRole('button', 'Collapse');

  expect(screen.queryByText('Maximum rent')).not.toBeOnTheScreen();
  expect(screen.getByText(LISTING.title)).toBeOnTheScreen();
});

test('collapsing the panel keeps its edits', async () => {
  const getLastSearch = await renderOpenFilters();

  await pressByRole('switch', 'Furnished');
  await pressByRole('button', 'Collapse');

  expect(getLastSearch()).toMatchObject({ furnished: 'true' });
});

test('another state drops the campus and the commute limit', async () => {
  const getLastSearch = await renderOpenFilters();
  await dragSlider('Maximum commute', 30);

  await pressByRole('button', /^State/);
  await pressByRole('radio', 'VIC');
  await pressByRole('button', /^Show/);

  expect(getLastSearch()).toEqual({ state: 'VIC', sort: 'newest' });
});

describe('without results', () => {
  async function renderNoResults() {
    await renderOpenFilters();
    await dragSlider('Maximum rent', 180);
    await pressByRole('radio', 'Ensuite');
    await pressByRole('button', /^Show/);
  }

  test('a chip removes only its own filter', async () => {
    await renderNoResults();

    await pressByRole('button', 'Remove Ensuite');

    expect(screen.getByText('3 rooms')).toBeOnTheScreen();
  });

  test('reset removes every filter', async () => {
    await renderNoResults();

    await pressByRole('button', 'Reset filters');

    expect(screen.getByText('24 rooms')).toBeOnTheScreen();
  });
});
