import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { BondGuideScreen } from '@/components/bond/bond-guide-screen';
import { createBondRules, createReceiptCheck } from '@/test/fixtures/bond';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

beforeEach(() => {
  mockApi('GET /campuses', createPage([]));
  mockApi('GET /bond/rules', createPage(createBondRules()));
  mockApi('GET /bond/receipts', createPage([]));
});

test('the state parameter selects the rules', async () => {
  renderScreen(<BondGuideScreen />, { url: '/subject?state=VIC' });

  expect(await screen.findByText('Rules in Victoria')).toBeOnTheScreen();
});

test('an unknown state parameter is ignored', async () => {
  renderScreen(<BondGuideScreen />, { url: '/subject?state=TAS' });

  expect(await screen.findByText('Rules in New South Wales')).toBeOnTheScreen();
});

test('the lodgement body of the chosen state links to its website', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderScreen(<BondGuideScreen />);

  fireEvent.press(await screen.findByRole('radio', { name: 'WA' }));
  fireEvent.press(await screen.findByText('Bond Administrator'));

  expect(openUrl).toHaveBeenCalledWith('https://wa.gov.au');
});

test('notes appear in the user’s language', async () => {
  renderScreen(<BondGuideScreen />, { user: createUser({ language: 'es' }) });

  fireEvent.press(await screen.findByText('Excepciones y dónde pedir ayuda'));

  expect(screen.getByText('Una excepción en NSW.')).toBeOnTheScreen();
});

test('notes without a translation appear in English and say so', async () => {
  renderScreen(<BondGuideScreen />, { user: createUser({ language: 'pt' }) });

  fireEvent.press(await screen.findByText('Exceções e onde obter ajuda'));

  expect(screen.getByText('An exception in NSW.')).toBeOnTheScreen();
  expect(screen.getByText(/estão em inglês/)).toBeOnTheScreen();
});

test('the latest check is shown', async () => {
  mockApi('GET /bond/receipts', createPage([createReceiptCheck()]));
  renderScreen(<BondGuideScreen />);

  expect(await screen.findByText('S228471-9')).toBeOnTheScreen();
});

test('the rules stay readable when the checks fail to load', async () => {
  mockApiProblem('GET /bond/receipts', 'rate_limited', { status: 429 });
  renderScreen(<BondGuideScreen />);

  expect(await screen.findByText('We couldn’t load your checks')).toBeOnTheScreen();
  expect(screen.getByText('4 weeks’ rent')).toBeOnTheScreen();
});

test('a new check starts with the listing and state of the guide', async () => {
  const { getSearchParams } = renderScreen(<BondGuideScreen />, {
    url: '/subject?state=SA&listingId=42',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Check a receipt' }));

  expect(getSearchParams()).toMatchObject({ state: 'SA', listingId: '42' });
});

test('a student has no edit button', async () => {
  renderScreen(<BondGuideScreen />);
  await screen.findByText('4 weeks’ rent');

  expect(screen.queryByRole('button', { name: 'Edit NSW rules' })).toBeNull();
});
