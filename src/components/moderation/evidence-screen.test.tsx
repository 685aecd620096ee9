import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { ModerationEvidence } from '@/api/generated';
import { EvidenceScreen } from '@/components/moderation/evidence-screen';
import { createEvidence, createIdentityItem, ITEM_ID, MODERATOR } from '@/test/fixtures/moderation';
import { mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

const ITEM_PATH = '/moderation/queue/{kind}/{id}';

function renderItem(kind: string, queryString = '') {
  renderScreen(<EvidenceScreen />, {
    user: MODERATOR,
    route: 'moderation/[kind]/[id]',
    url: `/moderation/${kind}/${ITEM_ID}${queryString}`,
  });
}

async function renderEvidence(evidence: ModerationEvidence, queryString?: string) {
  mockApi(`GET ${ITEM_PATH}`, evidence);
  renderItem(evidence.item.kind, queryString);
  await screen.findByText('Earlier violations: 0', { includeHiddenElements: true });
}

test('a decision sends its action, its reason and the loaded reports', async () => {
  const decide = mockApi(`POST ${ITEM_PATH}`, {});
  await renderEvidence(createEvidence());

  fireEvent.press(screen.getByText('Approve report'));
  fireEvent.press(screen.getByText('Suspend the member'));
  fireEvent.press(screen.getByText('We found signs of a scam.'));
  fireEvent.press(screen.getByText('Confirm'));

  expect(await screen.findByText('Decision saved')).toBeOnTheScreen();
  expect(decide.mock.lastCall?.[0].body).toMatchObject({
    action: 'suspend_user',
    reason: 'scam',
    reportIds: [ITEM_ID, 'second-report'],
  });
});

test('approving a report needs an action and a reason', async () => {
  await renderEvidence(createEvidence(), '?verdict=approve');

  fireEvent.press(screen.getByText('Confirm'));

  expect(await screen.findAllByText('Choose one.')).toHaveLength(2);
});

test('a decision that lost to another moderator’s says so', async () => {
  mockApiProblem(`POST ${ITEM_PATH}`, 'moderation_item_closed', { status: 409 });
  await renderEvidence(createEvidence(), '?verdict=reject');

  fireEvent.press(screen.getByText('Confirm'));

  expect(await screen.findByText(/already decided/)).toBeOnTheScreen();
});

test('a decided item leads back to the queue', async () => {
  mockApiProblem(`GET ${ITEM_PATH}`, 'moderation_item_closed', { status: 409 });
  renderItem('video');

  expect(await screen.findByText('Back to the queue')).toBeOnTheScreen();
});

test('selecting a report shows its messages', async () => {
  await renderEvidence(createEvidence());

  fireEvent.press(screen.getByRole('radio', { name: /Li Wei/ }));

  expect(screen.getByText('Buy a gift card')).toBeOnTheScreen();
  expect(screen.queryByText('Pay today')).toBeNull();
});

test('ID images are authorised and never cached', async () => {
  await renderEvidence(createEvidence({ item: createIdentityItem(), reports: [] }));

  const privateImage = {
    cachePolicy: 'none',
    source: { headers: { Authorization: 'Bearer session-token' } },
  };
  const actual = screen.UNSAFE_getAllByType(Image).map((image) => image.props);
  expect(actual).toMatchObject([privateImage, privateImage]);
});

test('a pressed ID photo opens full screen', async () => {
  await renderEvidence(createEvidence({ item: createIdentityItem() }));

  fireEvent.press(screen.getByRole('button', { name: 'Selfie' }));

  expect(screen.getByRole('heading', { name: 'Selfie' })).toBeOnTheScreen();
});
