import { screen } from '@testing-library/react-native';

import type { ModerationDecision } from '@/api/generated';
import { AuditTrailScreen } from '@/components/moderation/audit-trail-screen';
import { MODERATOR } from '@/test/fixtures/moderation';
import { createPage, mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

test('a decision about a deleted account keeps its outcome and reason', async () => {
  const decision: ModerationDecision = {
    id: 'decision-1',
    kind: 'identity',
    action: 'reject',
    reason: 'document_expired',
    note: '',
    moderatorName: 'Grace Okafor',
    createdAt: '2027-01-11T00:00:00Z',
  };
  mockApi('GET /moderation/decisions', createPage([decision]));
  renderScreen(<AuditTrailScreen />, { user: MODERATOR });

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
  expect(screen.getByText('ID rejected')).toBeOnTheScreen();
  expect(screen.getByText(/The document has expired/)).toBeOnTheScreen();
});
