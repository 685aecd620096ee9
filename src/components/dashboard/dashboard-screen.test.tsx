import { screen } from '@testing-library/react-native';

import type { HostListing } from '@/api/generated';
import { DashboardScreen } from '@/components/dashboard/dashboard-screen';
import { createListingDraft, setListingDraft } from '@/stores/listing-draft-store';
import { createHostListing, HOST_LISTING_ID } from '@/test/fixtures/host-listing';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { pressButton } from '@/test/render-editor';
import { flushUpdates, renderScreen } from '@/test/render-screen';

function mockListings(...listings: Partial<HostListing>[]) {
  mockApi('GET /host/listings', createPage(listings.map(createHostListing)));
}

async function renderDashboard() {
  mockApi('GET /inspections', createPage([]));
  const result = renderScreen(<DashboardScreen />, { user: createUser({ role: 'host' }) });
  await flushUpdates(1);
  await flushUpdates(1);
  return result;
}

function storeUnsavedDraft() {
  const draft = createListingDraft();
  setListingDraft(HOST_LISTING_ID, { ...draft, values: { ...draft.values, title: 'Attic room' } });
}

async function requestAction(label: string) {
  await pressButton('Manage Garden room');
  await pressButton(label);
}

test('New listing opens the editor with a new ID', async () => {
  mockListings();
  const { getPathname } = await renderDashboard();

  await pressButton('New listing');

  expect(getPathname()).toMatch(/^\/listings\/[0-9a-f-]{36}\/edit$/);
});

test('a draft continues from its first incomplete step', async () => {
  mockListings({ content: { photos: [] } });

  await renderDashboard();

  expect(screen.getByText('Continue from step 3 of 4')).toBeOnTheScreen();
});

test('the enquiry count opens the chats of that listing', async () => {
  mockListings({ status: 'live', threadCount: 5, unreadThreadCount: 2 });
  const { getPathname, getSearchParams } = await renderDashboard();

  await pressButton('5 enquiries · 2 unread');

  expect(getPathname()).toBe('/chats');
  expect(getSearchParams()).toMatchObject({ listingId: HOST_LISTING_ID });
});

test('a listing held for a moderator reads as in review', async () => {
  mockListings({ status: 'pending', isInReview: true });

  await renderDashboard();

  expect(screen.getByText('In review')).toBeOnTheScreen();
});

test('a draft on the device stays reachable when the list fails to load', async () => {
  storeUnsavedDraft();
  mockApiProblem('GET /host/listings', 'forbidden', { status: 403 });

  await renderDashboard();

  expect(screen.getByText('Attic room')).toBeOnTheScreen();
});

test('a draft written offline is sent once the list loads', async () => {
  storeUnsavedDraft();
  mockListings();
  const saveSpy = mockApi('PUT /host/listings/{id}', createHostListing());

  await renderDashboard();

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({ title: 'Attic room' });
});

test.each([
  ['live', 'Pause listing', 'POST /host/listings/{id}/pause'],
  ['live', 'Mark as taken', 'POST /host/listings/{id}/fill'],
  ['paused', 'List again', 'POST /host/listings/{id}/publish'],
  ['live', 'Remove listing', 'DELETE /host/listings/{id}'],
] as const)('on a %s listing, "%s" is sent after confirmation', async (status, label, endpoint) => {
  mockListings({ status });
  const requestSpy = mockApi(endpoint, createHostListing());
  await renderDashboard();
  await requestAction(label);
  expect(requestSpy).not.toHaveBeenCalled();

  await pressButton(label);

  expect(requestSpy).toHaveBeenCalledTimes(1);
});

test('a failed action shows its error in the confirmation', async () => {
  mockListings({ status: 'live' });
  mockApiProblem('POST /host/listings/{id}/pause', 'listing_status_conflict', { status: 409 });
  await renderDashboard();
  await requestAction('Pause listing');

  await pressButton('Pause listing');

  expect(await screen.findByText(/This listing has changed/)).toBeOnTheScreen();
});

test('duplicating opens the new draft', async () => {
  mockListings({ status: 'live' });
  const requestSpy = mockApi('POST /host/listings/{id}/duplicate', createHostListing());
  const { getPathname } = await renderDashboard();
  await requestAction('Duplicate');

  await pressButton('Duplicate');

  const { id } = requestSpy.mock.lastCall?.[0].body as { id: string };
  expect(getPathname()).toBe(`/listings/${id}/edit`);
});

test('answering "Still available?" removes the question', async () => {
  mockListings({ status: 'live', pausesAt: '2027-01-17T00:00:00Z' });
  mockApi('POST /host/listings/{id}/confirm-availability', () => {
    mockListings({ status: 'live' });
    return createHostListing({ status: 'live' });
  });
  await renderDashboard();

  await pressButton('Yes, it is');
  await flushUpdates(1);

  expect(screen.queryByText('Still available?')).not.toBeOnTheScreen();
});
