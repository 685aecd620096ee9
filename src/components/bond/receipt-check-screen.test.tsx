import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReceiptCheck } from '@/api/generated';
import { ReceiptCheckScreen } from '@/components/bond/receipt-check-screen';
import { createBondRules, createReceiptCheck } from '@/test/fixtures/bond';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const ROUTE = { route: 'bond/receipts/[id]', url: '/bond/receipts/42' };

function renderCheck(overrides: Partial<ReceiptCheck> = {}) {
  mockApi('GET /bond/receipts/{id}', createReceiptCheck(overrides));
  renderScreen(<ReceiptCheckScreen />, ROUTE);
}

beforeEach(() => {
  mockApi('GET /bond/rules', createPage(createBondRules()));
});

test('a pending check is replaced by its result', async () => {
  renderCheck({ result: 'pending', findings: [] });
  await screen.findByText('Reading your receipt');

  mockApi('GET /bond/receipts/{id}', createReceiptCheck());
  await flushUpdates(2000);

  expect(await screen.findByText('The details match')).toBeOnTheScreen();
});

test('a pass says to confirm with the lodgement body', async () => {
  renderCheck();

  expect(
    await screen.findByText(
      'This doesn’t prove the receipt is real. Confirm it with NSW Fair Trading.',
    ),
  ).toBeOnTheScreen();
});

test('an amount above the cap is listed with the state’s exceptions', async () => {
  renderCheck({
    state: 'VIC',
    result: 'fail',
    findings: [{ code: 'amount_above_cap', result: 'fail', amountCents: 130_357 }],
  });

  expect(await screen.findByText('$1,303.57 is above the $1,200 limit')).toBeOnTheScreen();
  expect(screen.getByText('An exception in VIC.')).toBeOnTheScreen();
});

test('another state’s body is named beside the right one', async () => {
  renderCheck({
    result: 'warn',
    findings: [{ code: 'body_other_state', result: 'warn', bodyState: 'WA' }],
  });

  expect(
    await screen.findByText(/go to NSW Fair Trading, not Bond Administrator/),
  ).toBeOnTheScreen();
});

test('deletion asks first', async () => {
  const deletion = mockApi('DELETE /bond/receipts/{id}');
  renderCheck();

  fireEvent.press(await screen.findByRole('button', { name: 'Delete this check' }));
  const confirmButton = await screen.findByRole('button', { name: 'Delete' });
  expect(deletion).not.toHaveBeenCalled();
  fireEvent.press(confirmButton);

  await waitFor(() => expect(deletion).toHaveBeenCalledTimes(1));
  expect(await screen.findByText('Receipt check deleted')).toBeOnTheScreen();
});

test('a link to a deleted check says so', async () => {
  mockApiProblem('GET /bond/receipts/{id}', 'not_found', { status: 404 });
  renderScreen(<ReceiptCheckScreen />, ROUTE);

  expect(await screen.findByText('This check is no longer available')).toBeOnTheScreen();
});
