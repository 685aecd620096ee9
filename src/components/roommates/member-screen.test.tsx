import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { roommateKeys } from '@/queries/keys/roommates';
import { createThread } from '@/test/fixtures/chat';
import { ANISHA, createMember } from '@/test/fixtures/roommate';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { MemberScreen } from './member-screen';

function renderMember() {
  mockApi('GET /campuses', createPage([]));
  mockApi('GET /groups', createPage([]));
  return renderScreen(<MemberScreen />, { route: 'members/[id]', url: `/members/${ANISHA.id}` });
}

test('a profile shows its badges', async () => {
  mockApi('GET /members/{id}', createMember());
  renderMember();

  expect(await screen.findByText('ID verified')).toBeOnTheScreen();
  expect(screen.getByText('Student email verified')).toBeOnTheScreen();
});

test('Message opens the direct thread', async () => {
  const thread = createThread({ type: 'roommate' });
  mockApi('GET /members/{id}', createMember());
  mockApi('POST /members/{id}/thread', thread);
  const { getPathname } = renderMember();

  fireEvent.press(await screen.findByText('Message'));

  await waitFor(() => expect(getPathname()).toBe(`/threads/${thread.id}`));
});

test('a host known only through a listing has no contact buttons', async () => {
  mockApi(
    'GET /members/{id}',
    createMember({ canMessage: false, canInvite: false, roommate: undefined }),
  );
  renderMember();

  await screen.findByText('Anisha Gurung');

  expect(screen.queryByText('Message')).toBeNull();
});

test('a cached profile disappears once it is unavailable', async () => {
  mockApi('GET /members/{id}', createMember());
  const { queryClient } = renderMember();
  await screen.findByText('Anisha Gurung');
  mockApiProblem('GET /members/{id}', 'member_not_found', { status: 404 });

  void queryClient.invalidateQueries({ queryKey: roommateKeys.all });

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Anisha Gurung')).toBeNull();
});

test('the menu blocks the member after a confirmation', async () => {
  mockApi('GET /members/{id}', createMember());
  const blockRequest = mockApi('PUT /blocks/{id}', undefined);
  renderMember();

  fireEvent.press(await screen.findByLabelText('Profile options'));
  fireEvent.press(await screen.findByText('Block Anisha Gurung'));
  fireEvent.press(await screen.findByText('Block'));

  await waitFor(() => expect(blockRequest.mock.lastCall?.[0].path).toBe(`/blocks/${ANISHA.id}`));
});
