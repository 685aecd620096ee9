import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createBondRules } from '@/test/fixtures/bond';
import { createHostListing } from '@/test/fixtures/host-listing';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import {
  AUTOSAVE_DELAY_MS,
  enterText,
  mockHostListing,
  openStep,
  pressButton,
  renderEditor,
} from '@/test/render-editor';
import { flushUpdates } from '@/test/render-screen';

const BOND_CAP_MESSAGE = 'The bond can’t be more than $1,200 (4 weeks’ rent).';
const PUBLISH_ENDPOINT = 'POST /host/listings/{id}/publish';

test.each(['1200', '1,200', '1.200', '$1 200'])(
  'a bond typed as %s is saved as 1200',
  async (text) => {
    const saveSpy = mockHostListing();
    await renderEditor();
    await openStep('Basics');

    await enterText('Bond', text);
    await flushUpdates(AUTOSAVE_DELAY_MS);

    expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({ bondAmount: 1200 });
  },
);

test('switching furnished off is saved as false', async () => {
  const saveSpy = mockHostListing();
  await renderEditor();
  await openStep('Inclusions');

  fireEvent.press(screen.getByRole('switch', { name: 'Furnished' }));
  await flushUpdates(AUTOSAVE_DELAY_MS);

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({ furnished: false });
});

test('free-text house rules are saved one per line', async () => {
  const saveSpy = mockHostListing();
  await renderEditor();
  await openStep('Inclusions');

  await enterText(/Other rules/, ' Bins out on Monday \r\n\nNo candles\n');
  await flushUpdates(AUTOSAVE_DELAY_MS);

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({
    houseRules: ['Bins out on Monday', 'No candles'],
  });
});

test('the bond hint uses the state’s current cap', async () => {
  mockHostListing();
  mockApi('GET /bond/rules', createPage(createBondRules({ maxWeeks: 5 })));
  await renderEditor();

  await openStep('Basics');

  expect(screen.getByText('Up to $1,500 in NSW (5 weeks’ rent).')).toBeOnTheScreen();
});

test('a bond above the cap shows its error while typing', async () => {
  mockHostListing();
  await renderEditor();
  await openStep('Basics');

  await enterText('Bond', '1300');

  expect(screen.getByText(BOND_CAP_MESSAGE)).toBeOnTheScreen();
});

test('raising the rent clears the bond cap error', async () => {
  mockHostListing();
  await renderEditor();
  await openStep('Basics');
  await enterText('Bond', '1300');

  await enterText('Rent per week', '325');

  expect(screen.queryByText(/can’t be more than/)).not.toBeOnTheScreen();
});

test('an invalid field keeps the host on its step', async () => {
  mockHostListing();
  await renderEditor();
  await openStep('Basics');
  await enterText('Rent per week', '30');

  await pressButton('Next: Inclusions');

  expect(screen.getByText('Enter 50 or more.')).toBeOnTheScreen();
});

test('publishing returns to the step of an invalid field', async () => {
  mockHostListing({ content: { bondAmount: 1300 } });
  await renderEditor();

  await pressButton('Publish listing');

  expect(screen.getByText(BOND_CAP_MESSAGE)).toBeOnTheScreen();
});

test('a server field error opens the step of its field', async () => {
  mockHostListing();
  mockApiProblem(PUBLISH_ENDPOINT, 'validation_failed', {
    errors: [{ field: 'houseRules', code: 'text_contains_contact_details' }],
  });
  await renderEditor();

  await pressButton('Publish listing');

  expect(await screen.findByText(/Remove phone numbers/)).toBeOnTheScreen();
});

test('an unverified host cannot publish', async () => {
  mockHostListing();
  const publishSpy = mockApi(PUBLISH_ENDPOINT, createHostListing({ status: 'pending' }));
  await renderEditor(createUser({ role: 'host', idStatus: 'none' }));

  await pressButton('Publish listing');

  expect(publishSpy).not.toHaveBeenCalled();
});

test.each([
  [{ status: 'live' }, 'Your room is live'],
  [{ status: 'pending', isInReview: true }, 'Your listing is in review'],
] as const)('the result follows a pending listing to %o', async (outcome, expectedTitle) => {
  mockHostListing();
  await renderEditor();
  mockApi(PUBLISH_ENDPOINT, createHostListing({ status: 'pending' }));
  mockApi('GET /host/listings/{id}', createHostListing({ status: 'pending' }));
  await pressButton('Publish listing');
  await screen.findByText('Checking your listing');

  mockApi('GET /host/listings/{id}', createHostListing(outcome));
  await flushUpdates(2000);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('the hardware back button opens the previous step', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  mockHostListing();
  await renderEditor();
  const handleBack = addListenerSpy.mock.lastCall?.[1] as () => boolean;

  act(() => void handleBack());

  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
});

test('moving the pin saves its coordinates', async () => {
  const location = { lat: -33.92, lng: 151.23 };
  const saveSpy = mockHostListing();
  await renderEditor();

  fireEvent(screen.getByTestId('map'), 'pinMove', location);
  await flushUpdates(AUTOSAVE_DELAY_MS);

  expect(saveSpy.mock.lastCall?.[0].body).toMatchObject({ location });
});

test('a locked address cannot be edited', async () => {
  mockHostListing({ status: 'live', isAddressLocked: true });
  await renderEditor();

  await openStep('Address');

  expect(screen.getByLabelText('Street address')).toBeDisabled();
});

test('a listing with a verified video warns that new photos clear the badge', async () => {
  mockHostListing({ status: 'live', verifiedBadge: true, videoStatus: 'verified' });
  await renderEditor();

  await openStep('Photos');

  expect(screen.getByText(/removes the Verified badge/)).toBeOnTheScreen();
});
