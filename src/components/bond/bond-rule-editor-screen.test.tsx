import { fireEvent, screen } from '@testing-library/react-native';

import { BondRuleEditorScreen } from '@/components/bond/bond-rule-editor-screen';
import { LANGUAGES } from '@/constants/languages';
import { createBondRules } from '@/test/fixtures/bond';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const ROUTE = { route: 'bond/rules/[stateCode]', url: '/bond/rules/VIC' };
const notes = Object.fromEntries(LANGUAGES.map((language) => [language, `Notes in ${language}`]));

async function editField(label: string, text: string) {
  renderScreen(<BondRuleEditorScreen />, { ...ROUTE, user: createUser({ role: 'moderator' }) });
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

function save() {
  fireEvent.press(screen.getByRole('button', { name: 'Save rules' }));
}

beforeEach(() => {
  mockApi('GET /bond/rules', createPage(createBondRules({ notes })));
  mockApi('GET /bond/rules/{state}/changes', createPage([]));
});

test('saving sends the edited cap with every translation', async () => {
  const update = mockApi('PUT /bond/rules/{state}', createBondRules()[0]);
  await editField('Maximum bond, in weeks of rent', '5');

  save();

  await screen.findByText('VIC rules saved');
  expect(update.mock.calls[0]?.[0]).toMatchObject({
    path: '/bond/rules/VIC',
    body: { maxWeeks: 5, notes },
  });
});

test('editing the English notes warns about outdated translations', async () => {
  await editField('Exceptions (English)', 'Changed');

  expect(screen.getByText(/Unless you update these translations.*Español/)).toBeOnTheScreen();
});

test('a refused website shows the error on its field', async () => {
  mockApiProblem('PUT /bond/rules/{state}', 'bond_website_not_official', {
    errors: [{ field: 'websiteUrl', code: 'bond_website_not_official' }],
  });
  await editField('Official website', 'example.com');

  save();

  expect(await screen.findByText(/ends in .gov.au/)).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await editField('Days to lodge', '12');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a student is sent to the guide', async () => {
  const { getPathname } = renderScreen(<BondRuleEditorScreen />, ROUTE);
  await flushUpdates();

  expect(getPathname()).toBe('/bond');
});
