import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  ANISHA,
  createGroup,
  createReceivedInvitation,
  createRoommate,
} from '@/test/fixtures/roommate';
import { createUser } from '@/test/fixtures/user';
import { createPage, mockApi, mockApiProblem } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

import { RoommatesScreen } from './roommates-screen';

const INVITATION = createReceivedInvitation();

beforeEach(() => {
  mockApi('GET /campuses', createPage([]));
  mockApi('GET /me/roommate-profile', {});
  mockApi('GET /roommates', createPage([createRoommate()]));
  mockApi('GET /groups', createPage([]));
  mockApi('GET /invitations', createPage([]));
});

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

test('a card shows what the two students have in common', async () => {
  renderScreen(<RoommatesScreen />);

  expect(await screen.findByText('Early riser')).toBeOnTheScreen();
  expect(screen.getByText('Similar budget')).toBeOnTheScreen();
  expect(screen.queryByText('Tidy')).toBeNull();
});

test('a student without a profile is prompted to publish one', async () => {
  const { getPathname } = renderScreen(<RoommatesScreen />);

  await pressText('Publish your profile');

  expect(getPathname()).toBe('/roommate-profile');
});

test('collapsing the panel applies its filters', async () => {
  const listRequest = mockApi('GET /roommates', createPage([]));
  renderScreen(<RoommatesScreen />);

  await pressText('Filters');
  await pressText('Korean');
  fireEvent.press(screen.getByLabelText('Collapse'));

  expect(await screen.findByText('No roommates match')).toBeOnTheScreen();
  expect(listRequest.mock.lastCall?.[0].query).toEqual({ language: 'ko' });
});

test('a failed list offers a retry', async () => {
  mockApiProblem('GET /roommates', 'forbidden', { status: 403 });
  renderScreen(<RoommatesScreen />);
  await screen.findByText('Try again');
  mockApi('GET /roommates', createPage([createRoommate()]));

  await pressText('Try again');

  expect(await screen.findByText('Anisha Gurung')).toBeOnTheScreen();
});

test('an invitation goes to the existing team by default', async () => {
  const group = createGroup();
  mockApi('GET /groups', createPage([group]));
  const inviteRequest = mockApi('POST /invitations', group);
  renderScreen(<RoommatesScreen />);
  await screen.findByText('Mateo Rojas');

  await pressText('Invite to team');
  await pressText('Send invitation');

  await screen.findByText('Invitation sent to Anisha Gurung');
  expect(inviteRequest.mock.lastCall?.[0].body).toMatchObject({
    inviteeId: ANISHA.id,
    groupId: group.id,
  });
});

test('a retried invitation keeps its ID', async () => {
  const inviteRequest = mockApiProblem('POST /invitations', 'service_unavailable', { status: 503 });
  renderScreen(<RoommatesScreen />);
  await pressText('Invite to team');

  await pressText('Send invitation');
  await screen.findByText(/unavailable right now/);
  await pressText('Send invitation');

  await waitFor(() => expect(inviteRequest).toHaveBeenCalledTimes(2));
  expect(inviteRequest.mock.calls[1]).toEqual(inviteRequest.mock.calls[0]);
});

test('an unverified student cannot invite', async () => {
  renderScreen(<RoommatesScreen />, { user: createUser({ idStatus: 'none' }) });

  await pressText('Invite to team');
  await flushUpdates();

  expect(screen.queryByText('Send invitation')).toBeNull();
});

test('accepting an invitation opens the team', async () => {
  const group = createGroup();
  mockApi('GET /invitations', createPage([INVITATION]));
  mockApi('POST /invitations/{id}/accept', group);
  const { getPathname } = renderScreen(<RoommatesScreen />);

  await pressText('Join team');

  await waitFor(() => expect(getPathname()).toBe(`/groups/${group.id}`));
});

test('accepting an invitation to a full team says why it failed', async () => {
  mockApi('GET /invitations', createPage([INVITATION]));
  mockApiProblem('POST /invitations/{id}/accept', 'group_full', { status: 409 });
  renderScreen(<RoommatesScreen />);

  await pressText('Join team');

  expect(await screen.findByText(/This team is full/)).toBeOnTheScreen();
});

test('a declined invitation leaves the list', async () => {
  const invitations = [INVITATION];
  mockApi('GET /invitations', () => createPage([...invitations]));
  mockApi('POST /invitations/{id}/decline', () => void invitations.pop());
  renderScreen(<RoommatesScreen />);

  await pressText('Decline');
  await pressText('Decline invitation');

  await waitFor(() => expect(screen.queryByText('Join team')).toBeNull());
});
