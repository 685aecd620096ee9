import { fireEvent, screen } from '@testing-library/react-native';

import { BlockedMembersScreen } from '@/components/chat/blocked-members-screen';
import { HOST } from '@/test/fixtures/chat';
import { createPage, mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

test('an unblocked member leaves the list', async () => {
  const blocks = [{ user: HOST, blockedAt: '2027-01-11T00:00:00Z' }];
  mockApi('GET /blocks', () => createPage([...blocks]));
  mockApi('DELETE /blocks/{id}', () => void blocks.pop());
  renderScreen(<BlockedMembersScreen />);

  fireEvent.press(await screen.findByLabelText('Unblock Mei Chen'));
  fireEvent.press(screen.getAllByText('Unblock').at(-1)!);

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
