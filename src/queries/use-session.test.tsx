import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { useSignIn, useSignOut } from '@/queries/use-session';
import { useDeviceStore } from '@/stores/device-store';
import { expireSession, setSessionToken, useSessionStore } from '@/stores/session-store';
import { createUserStore } from '@/stores/user-store';
import { createUser } from '@/test/fixtures/user';
import { mockApi, mockApiNetworkError } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

const OWNER = createUser();
const OTHER_USER = createUser({ id: '22222222-2222-4222-8222-222222222222' });

const useDraftStore = createUserStore('test-draft', () => ({ text: '' }));

function SessionScreen() {
  const signIn = useSignIn();
  const signOut = useSignOut();

  return (
    <>
      <Button
        label="Sign in"
        onPress={() => signIn.mutate({ phone: OWNER.phone, code: '123456' })}
      />
      <Button label="Sign out" onPress={() => signOut.mutate()} />
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates(10);
}

beforeEach(() => {
  useDeviceStore.setState({ userId: OWNER.id });
  setSessionToken('first-token');
  useDraftStore.setState({ text: 'Sunny room' });
});

test('a draft survives an expired session and the same user’s sign-in', async () => {
  expireSession();
  mockApi('POST /auth/verify', { token: 'second-token', user: OWNER });
  renderScreen(<SessionScreen />, { user: null });

  await pressButton('Sign in');

  expect(useSessionStore.getState().token).toBe('second-token');
  expect(useDraftStore.getState().text).toBe('Sunny room');
});

test('another user’s sign-in clears the draft', async () => {
  expireSession();
  mockApi('POST /auth/verify', { token: 'second-token', user: OTHER_USER });
  renderScreen(<SessionScreen />, { user: null });

  await pressButton('Sign in');

  expect(useDraftStore.getState().text).toBe('');
});

test('another user’s sign-in clears the cached responses', async () => {
  expireSession();
  mockApi('POST /auth/verify', { token: 'second-token', user: OTHER_USER });
  const { queryClient } = renderScreen(<SessionScreen />, { user: null });
  queryClient.setQueryData(['inspections'], ['12 Example Street']);

  await pressButton('Sign in');

  expect(queryClient.getQueryData(['inspections'])).toBeUndefined();
});

test('signing out removes all of the user’s storage, also of stores that are not loaded', async () => {
  await AsyncStorage.setItem('user:unloaded-store', '{}');
  mockApi('POST /auth/sign-out');
  renderScreen(<SessionScreen />);

  await pressButton('Sign out');

  expect(await AsyncStorage.getAllKeys()).toEqual(['device']);
});

test('signing out works offline', async () => {
  mockApiNetworkError('POST /auth/sign-out');
  renderScreen(<SessionScreen />);

  await pressButton('Sign out');

  expect(useSessionStore.getState().token).toBeNull();
});
