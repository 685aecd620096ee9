import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NewReceiptCheckScreen } from '@/components/bond/new-receipt-check-screen';
import { createReceiptCheck, createReceiptListing } from '@/test/fixtures/bond';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [
      { uri: 'file:///receipt.pdf', name: 'receipt.pdf', mimeType: 'application/pdf', size: 1000 },
    ],
  }),
}));

const check = createReceiptCheck({ result: 'pending', findings: [] });
const listing = createReceiptListing();

async function chooseFile() {
  fireEvent.press(await screen.findByRole('button', { name: 'PDF or file' }));
  await screen.findByText('Ready to check');
}

function enterTerms(rentWeekly: string, bondAmount: string) {
  fireEvent.changeText(screen.getByLabelText('Rent per week'), rentWeekly);
  fireEvent.changeText(screen.getByLabelText('Bond you agreed to pay'), bondAmount);
}

async function submit() {
  fireEvent.press(await screen.findByRole('button', { name: 'Check receipt' }));
}

beforeEach(() => {
  mockApi('GET /bond/listings', createPage([]));
  mockApi('POST /media', { key: check.fileKey, status: 'ready' });
});

test('a check against a listing sends no typed terms', async () => {
  mockApi('GET /bond/listings', createPage([listing]));
  const creation = mockApi('POST /bond/receipts', check);
  renderScreen(<NewReceiptCheckScreen />);

  await chooseFile();
  await submit();

  await waitFor(() => expect(creation).toHaveBeenCalled());
  expect(creation.mock.calls[0]?.[0].body).toEqual({
    id: check.fileKey,
    fileKey: check.fileKey,
    listingId: listing.id,
  });
});

test('a created check opens its result', async () => {
  mockApi('GET /bond/listings', createPage([listing]));
  mockApi('POST /bond/receipts', check);
  const { getPathname } = renderScreen(<NewReceiptCheckScreen />);

  await chooseFile();
  await submit();

  await waitFor(() => expect(getPathname()).toBe(`/bond/receipts/${check.id}`));
});

test('a link to an uncontacted listing does not select another listing', async () => {
  mockApi('GET /bond/listings', createPage([listing]));
  renderScreen(<NewReceiptCheckScreen />, { url: '/subject?listingId=other' });

  expect(await screen.findByLabelText('Rent per week')).toBeOnTheScreen();
});

test.each(['1200', '1,200', '1.200', '$1 200'])(
  'a bond typed as %s is sent as 1200',
  async (typedAmount) => {
    const creation = mockApi('POST /bond/receipts', check);
    renderScreen(<NewReceiptCheckScreen />, { url: '/subject?state=QLD' });

    await chooseFile();
    enterTerms('300', typedAmount);
    await submit();

    await waitFor(() => expect(creation).toHaveBeenCalled());
    expect(creation.mock.calls[0]?.[0].body).toMatchObject({
      state: 'QLD',
      rentWeekly: 300,
      bondAmount: 1200,
    });
  },
);

test('each missing or invalid field has its own error', async () => {
  renderScreen(<NewReceiptCheckScreen />);
  await screen.findByLabelText('Rent per week');

  enterTerms('20', '');
  await submit();

  expect(await screen.findByText('Add a photo or PDF of your receipt.')).toBeOnTheScreen();
  expect(screen.getByText('Enter 50 or more.')).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('a refused check keeps the file and the terms', async () => {
  mockApiProblem('POST /bond/receipts', 'rate_limited', { status: 429 });
  renderScreen(<NewReceiptCheckScreen />);

  await chooseFile();
  enterTerms('300', '1200');
  await submit();

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByText('receipt.pdf')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rent per week')).toHaveDisplayValue('300');
});
