import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ANISHA, createGroup } from '@/test/fixtures/roommate';
import { mockApi } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { GroupScreen } from './group-screen';

const GROUP = createGroup();

function renderGroup() {
  return renderScreen(<GroupScreen />, { route: 'groups/[id]', url: `/groups/${GROUP.id}` });
}

test('a team shows its combined budget and common suburbs', async () => {
  mockApi('GET /groups/{id}', GROUP);
  renderGroup();

  expect(await screen.findByText(/\$650/)).toBeOnTheScreen();
  expect(screen.getByText('Randwick')).toBeOnTheScreen();
});

test('a withdrawn invitation leaves the team', async () => {
  const invitations = [{ id: 'invitation', invitee: ANISHA, createdAt: '2027-01-05T00:00:00Z' }];
  mockApi('GET /groups/{id}', () => createGroup({ invitations: [...invitations] }));
  mockApi('POST /invitations/{id}/withdraw', () => void invitations.pop());
  renderGroup();

  fireEvent.press(await screen.findByText('Withdraw'));
  fireEvent.press(await screen.findByText('Withdraw invitation'));

  await waitFor(() => expect(screen.queryByText('Anisha Gurung')).toBeNull());
});

test('leaving returns to Roommates after a confirmation', async () => {
  mockApi('GET /groups/{id}', GROUP);
  mockApi('DELETE /groups/{id}/membership', undefined);
  const { getPathname } = renderGroup();

  fireEvent.press(await screen.findByText('Leave team'));
  fireEvent.press(await screen.findByText('Leave'));

  await waitFor(() => expect(getPathname()).toBe('/roommates'));
});

test('a full team offers no invitation', async () => {
  mockApi('GET /groups/{id}', createGroup({ isFull: true }));
  renderGroup();

  await screen.findByText(/This team is full/);

  expect(screen.queryByText('Find more roommates')).toBeNull();
});
