import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { renderRouter } from 'expo-router/testing-library';

import { AdaptersContext } from '@/adapters/adapters-context';
import type { User } from '@/api/generated';
import { SessionMenu } from '@/components/account/session-menu';
import { GuestLayout } from '@/components/navigation/guest-layout';
import { HomeRedirect } from '@/components/navigation/home-redirect';
import { MemberLayout } from '@/components/navigation/member-layout';
import { RootLayout } from '@/components/navigation/root-layout';
import { TabsLayout } from '@/components/navigation/tabs-layout';
import { SmsCodeScreen } from '@/components/onboarding/sms-code-screen';
import { WelcomeScreen } from '@/components/onboarding/welcome-screen';
import { ROLE_TABS } from '@/constants/role-tabs';
import { SESSION_TOKEN_KEY } from '@/hooks/use-session-persistence';
import { useDeviceStore } from '@/stores/device-store';
import {
  createListingDraft,
  setListingDraft,
  useListingDraftStore,
} from '@/stores/listing-draft-store';
import { setMessageDraft, useMessageDraftStore } from '@/stores/message-draft-store';
import { addOutboxEntry, useOutboxStore } from '@/stores/outbox-store';
import { expireSession } from '@/stores/session-store';
import { createFakeAdapters } from '@/test/fake-adapters';
import { ADDRESS, createConfirmedInspection, mockInspections } from '@/test/fixtures/inspection';
import { createUser } from '@/test/fixtures/user';
import { mockApi, mockApiNetworkError } from '@/test/mock-api';
import { flushUpdates } from '@/test/render-screen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  useLinkingURL: jest.fn(),
}));

const LISTING_PATH = '/listings/33333333-3333-4333-8333-333333333333';

const EmptyScreen = () => null;

const ROUTES = {
  _layout: RootLayout,
  onboarding: EmptyScreen,
  suspended: EmptyScreen,
  '(guest)/_layout': GuestLayout,
  '(guest)/welcome': WelcomeScreen,
  '(guest)/sms-code': SmsCodeScreen,
  '(member)/_layout': MemberLayout,
  '(member)/index': HomeRedirect,
  '(member)/listings/[id]': EmptyScreen,
  '(member)/(tabs)/_layout': TabsLayout,
  ...Object.fromEntries(
    Object.values(ROLE_TABS)
      .flat()
      .map((name) => [`(member)/(tabs)/${name}`, EmptyScreen]),
  ),
  '(member)/(tabs)/profile': SessionMenu,
};

async function createSignedInDevice(user: User = createUser()) {
  const adapters = createFakeAdapters();
  await adapters.secureStore.setItem(SESSION_TOKEN_KEY, 'stored-token');
  useDeviceStore.setState({ userId: user.id });
  mockApi('GET /me', user);
  return adapters;
}

async function launchApp(adapters = createFakeAdapters(), initialUrl = '/') {
  const app = renderRouter(ROUTES, {
    initialUrl,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  // Each pass completes one stage: the session, the stored queries, the user, the redirect.
  for (let passIndex = 0; passIndex < 4; passIndex++) await flushUpdates(1000);
  return app;
}

test('a signed-out user starts on the welcome screen', async () => {
  const app = await launchApp();

  expect(app.getPathname()).toBe('/welcome');
});

test('a keychain token that outlived an uninstall is ignored', async () => {
  const adapters = await createSignedInDevice();
  useDeviceStore.setState({ userId: null });

  const app = await launchApp(adapters);

  expect(app.getPathname()).toBe('/welcome');
});

test('an unfinished account resumes onboarding', async () => {
  const app = await launchApp(await createSignedInDevice(createUser({ isOnboarded: false })));

  expect(app.getPathname()).toBe('/onboarding');
});

test('a suspended member reaches only the suspension screen', async () => {
  const app = await launchApp(
    await createSignedInDevice(createUser({ isSuspended: true })),
    LISTING_PATH,
  );

  expect(app.getPathname()).toBe('/suspended');
});

test.each([
  ['student', ['Search', 'Roommates', 'Chats', 'Inspections', 'Profile']],
  ['host', ['Dashboard', 'Chats', 'Inspections', 'Profile']],
  ['moderator', ['Queue', 'Search', 'Profile']],
] as const)('a %s has the tabs %j and starts on the first', async (role, expectedNames) => {
  await launchApp(await createSignedInDevice(createUser({ role })));

  expect(screen.getAllByRole('tab')).toEqual(
    expectedNames.map((name) => screen.getByRole('tab', { name })),
  );
  expect(screen.getByRole('tab', { name: expectedNames[0] })).toBeSelected();
});

test('the app uses the account’s language', async () => {
  await launchApp(await createSignedInDevice(createUser({ language: 'vi' })));

  expect(screen.getByRole('tab', { name: 'Hồ sơ' })).toBeOnTheScreen();
});

test('a link from a cold start reaches its screen', async () => {
  const app = await launchApp(await createSignedInDevice(), LISTING_PATH);

  expect(app.getPathname()).toBe(LISTING_PATH);
});

test('a listing link that was opened while signed out resumes after sign-in', async () => {
  jest.mocked(useLinkingURL).mockReturnValueOnce(`verandah:/${LISTING_PATH}`);
  mockApi('POST /auth/phone', { phone: '+61491570110', resendAfterSeconds: 30 });
  mockApi('POST /auth/verify', { token: 'new-token', user: createUser() });
  const app = await launchApp(undefined, LISTING_PATH);

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0491570110');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  await waitFor(() => expect(app.getPathname()).toBe(LISTING_PATH));
});

test('an expired session returns to sign-in', async () => {
  const adapters = await createSignedInDevice();
  const app = await launchApp(adapters);

  act(expireSession);
  await flushUpdates();

  expect(app.getPathname()).toBe('/welcome');
});

test('an expired session leaves no stored token', async () => {
  const adapters = await createSignedInDevice();
  await launchApp(adapters);

  act(expireSession);
  await flushUpdates();

  expect(await adapters.secureStore.getItem(SESSION_TOKEN_KEY)).toBeNull();
});

test('the token is not written to AsyncStorage', async () => {
  await launchApp(await createSignedInDevice());

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(storedItems)).not.toContain('stored-token');
});

test('a signed-in user reaches the tabs on repeated offline launches', async () => {
  const adapters = await createSignedInDevice();
  (await launchApp(adapters)).unmount();
  mockApiNetworkError('GET /me');
  (await launchApp(adapters)).unmount();

  const app = await launchApp(adapters);

  expect(app.getPathname()).toBe('/search');
});

describe('signing out', () => {
  const PRIVATE_TEXTS = [ADDRESS.addressLine, 'Typed message', 'Queued message', 'draft-listing'];

  async function findPrivateTexts() {
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const states = [useMessageDraftStore, useOutboxStore, useListingDraftStore].map((store) =>
      store.getState(),
    );
    const deviceData = JSON.stringify([storedItems, states]);
    return PRIVATE_TEXTS.filter((text) => deviceData.includes(text));
  }

  test('leaves no draft, queued message or address on the device', async () => {
    mockInspections(createConfirmedInspection());
    mockApi('POST /auth/sign-out');
    setMessageDraft('thread', 'Typed message');
    setListingDraft('draft-listing', createListingDraft());
    addOutboxEntry({
      id: 'message',
      threadId: 'thread',
      text: 'Queued message',
      lang: 'en',
      createdAt: '2027-01-11T00:00:00Z',
    });
    await launchApp(await createSignedInDevice(), '/profile');
    await flushUpdates(2000);
    expect(await findPrivateTexts()).toEqual(PRIVATE_TEXTS);

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await flushUpdates(10_000);

    expect(await findPrivateTexts()).toEqual([]);
  });
});
