import { fireEvent, screen } from '@testing-library/react-native';

import type { Suspension } from '@/api/generated';
import { SuspendedMembersScreen } from '@/components/moderation/suspended-members-screen';
import { HOST } from '@/test/fixtures/chat';
import { MODERATOR } from '@/test/fixtures/moderation';
import { createPage, mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

test('a member leaves the list when their suspension is lifted', async () => {
  const suspensions: Suspension[] = [
    {
      user: HOST,
      suspendedAt: '2027-01-11T00:00:00Z',
      note: '',
      liftOption: { action: 'lift_suspension', reasons: ['appeal_accepted'] },
    },
  ];
  mockApi('GET /moderation/suspensions', () => createPage([...suspensions]));
  mockApi('POST /moderation/suspensions/{id}/lift', () => void suspensions.pop());
  renderScreen(<SuspendedMembersScreen />, { user: MODERATOR });

  fireEvent.press(await screen.findByText('Lift suspension'));
  fireEvent.press(screen.getByText('Confirm'));

  expect(await screen.findByText('No one is suspended')).toBeOnTheScreen();
});
