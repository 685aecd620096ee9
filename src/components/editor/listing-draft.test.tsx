import { screen } from '@testing-library/react-native';

import { createListingDraft, getListingDraft, setListingDraft } from '@/stores/listing-draft-store';
import { HOST_LISTING_ID } from '@/test/fixtures/host-listing';
import { mockApiNetworkError, mockApiProblem } from '@/test/mock-api';
import {
  AUTOSAVE_DELAY_MS,
  enterText,
  mockHostListing,
  openStep,
  pressButton,
  renderEditor,
  restartEditor,
} from '@/test/render-editor';
import { flushUpdates } from '@/test/render-screen';

const SAVE_ENDPOINT = 'PUT /host/listings/{id}';

function renderNewListing() {
  setListingDraft(HOST_LISTING_ID, createListingDraft());
  return renderEditor();
}

test('a draft written offline survives a restart', async () => {
  mockApiNetworkError('GET /bond/rules');
  mockApiNetworkError(SAVE_ENDPOINT);
  const app = await renderNewListing();
  await enterText('Title', 'Attic room');
  await flushUpdates(AUTOSAVE_DELAY_MS);

  await restartEditor(app);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Attic room');
});

test('a failed autosave says that the draft is on the phone', async () => {
  mockApiNetworkError(SAVE_ENDPOINT);
  await renderNewListing();

  await enterText('Title', 'Attic room');
  await flushUpdates(AUTOSAVE_DELAY_MS);

  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});

test('a failed autosave is retried', async () => {
  mockApiNetworkError(SAVE_ENDPOINT);
  await renderNewListing();
  await enterText('Title', 'Attic room');
  await flushUpdates(AUTOSAVE_DELAY_MS);

  const saveSpy = mockHostListing();
  await flushUpdates(20_000);

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({ title: 'Attic room' });
});

test('a draft survives a 401', async () => {
  mockApiProblem(SAVE_ENDPOINT, 'unauthenticated', { status: 401 });
  const app = await renderNewListing();
  await enterText('Title', 'Attic room');
  await flushUpdates(AUTOSAVE_DELAY_MS);

  await restartEditor(app);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Attic room');
});

test('an invalid rent does not block saving the other fields', async () => {
  const saveSpy = mockHostListing();
  await renderNewListing();

  await enterText('Title', 'Attic room');
  await enterText('Rent per week', '3');
  await flushUpdates(AUTOSAVE_DELAY_MS);

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({ title: 'Attic room' });
  expect(saveSpy.mock.lastCall?.[0].body).not.toHaveProperty('rentWeekly');
});

test('a newer version from another device replaces a saved draft', async () => {
  mockHostListing();
  const app = await renderEditor();
  mockHostListing({ content: { title: 'Renamed' }, updatedAt: '2027-01-11T00:00:00Z' });

  await restartEditor(app);
  await openStep('Basics');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
});

test('closing an untouched new listing leaves no draft', async () => {
  await renderNewListing();

  await pressButton('Close');

  expect(getListingDraft(HOST_LISTING_ID)).toBeUndefined();
});

test('an edit of a published listing is sent only when saved', async () => {
  const saveSpy = mockHostListing({ status: 'live' });
  await renderEditor();
  await enterText('Title', 'Attic room');
  await flushUpdates(AUTOSAVE_DELAY_MS);
  expect(saveSpy).not.toHaveBeenCalled();

  await pressButton('Save changes');

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({ title: 'Attic room' });
});

test('leaving an edited published listing asks first', async () => {
  mockHostListing({ status: 'live' });
  await renderEditor();
  await enterText('Title', 'Attic room');

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
