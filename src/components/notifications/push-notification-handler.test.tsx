import { act, waitFor } from '@testing-library/react-native';

import type { NotificationsAdapter } from '@/adapters/notifications';
import type { User } from '@/api/generated';
import { usePushPromptStore } from '@/stores/push-prompt-store';
import { createFakeAdapters, createFakePermission } from '@/test/fake-adapters';
import {
  mockNotificationSettings,
  mockUnreadNotificationCount,
} from '@/test/fixtures/notification';
import { createUser } from '@/test/fixtures/user';
import { mockApi } from '@/test/mock-api';
import { flushUpdates, renderScreen } from '@/test/render-screen';

import { PushNotificationHandler } from './push-notification-handler';

const ID = '77777777-7777-4777-8777-777777777777';

async function renderHandler(overrides: Partial<NotificationsAdapter>, user: Partial<User> = {}) {
  const notifications = { ...createFakeAdapters().notifications, ...overrides };
  const registrationRequest = mockApi('PUT /me/device-token');
  const { getPathname } = renderScreen(<PushNotificationHandler />, {
    adapters: { notifications },
    user: createUser(user),
  });
  // Each of the settings, the permission and the token is awaited after a render.
  for (let renderCount = 0; renderCount < 4; renderCount++) await flushUpdates(10);
  return { notifications: jest.mocked(notifications), registrationRequest, getPathname };
}

beforeEach(() => {
  mockNotificationSettings();
  mockUnreadNotificationCount(2);
});

describe('permission', () => {
  it('is requested once the user has submitted an ID', async () => {
    const { notifications } = await renderHandler(createFakePermission('undetermined'), {
      idStatus: 'pending',
    });

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested from a user who is only browsing', async () => {
    const { notifications } = await renderHandler(createFakePermission('undetermined'), {
      idStatus: 'none',
    });

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is not requested a second time', async () => {
    usePushPromptStore.setState({ hasPrompted: true });

    const { notifications } = await renderHandler(createFakePermission('undetermined'));

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is not requested when the server has no push gateway', async () => {
    mockNotificationSettings({ isPushAvailable: false });

    const { notifications } = await renderHandler(createFakePermission('undetermined'));

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('leaves the device unregistered when denied', async () => {
    const { registrationRequest } = await renderHandler(createFakePermission('denied'));

    expect(registrationRequest).not.toHaveBeenCalled();
  });

  it('sets no icon badge when denied', async () => {
    const { notifications } = await renderHandler(createFakePermission('denied'));

    expect(notifications.setBadgeCount).not.toHaveBeenCalled();
  });
});

describe('with permission', () => {
  it('registers the device token', async () => {
    const { registrationRequest } = await renderHandler(createFakePermission('granted'));

    expect(registrationRequest).toHaveBeenCalledWith(
      expect.objectContaining({ body: { platform: 'ios', token: 'device-token' } }),
    );
  });

  it('registers a token that the system replaces', async () => {
    const { notifications, registrationRequest } = await renderHandler(
      createFakePermission('granted'),
    );
    const body = { platform: 'ios', token: 'replacement' } as const;

    act(() => notifications.addTokenListener.mock.lastCall?.[0](body));

    await waitFor(() =>
      expect(registrationRequest).toHaveBeenLastCalledWith(expect.objectContaining({ body })),
    );
  });

  it('shows the unread count on the app icon', async () => {
    const { notifications } = await renderHandler(createFakePermission('granted'));

    expect(notifications.setBadgeCount).toHaveBeenLastCalledWith(2);
  });
});

describe('a tap', () => {
  it.each([
    ['listing', 'student', `/listings/${ID}`],
    ['host_listing', 'host', '/dashboard'],
    ['host_listing', 'student', `/listings/${ID}`],
    ['thread', 'student', `/threads/${ID}`],
    ['inspections', 'host', '/inspections'],
    ['slots', 'host', `/listings/${ID}/slots`],
    ['verification', 'student', '/verification'],
    ['receipt', 'student', `/bond/receipts/${ID}`],
    ['group', 'student', `/groups/${ID}`],
    ['invitations', 'student', '/roommates'],
    ['invitations', 'host', '/notifications'],
    ['saved', 'student', '/saved'],
    ['none', 'student', '/notifications'],
    ['added_later', 'student', '/notifications'],
  ] as const)('on target %s by a %s opens %s', async (targetType, role, expected) => {
    const { notifications, getPathname } = await renderHandler({}, { role });

    act(() => notifications.addTapListener.mock.lastCall?.[0]({ targetType, targetId: ID }));
    await flushUpdates();

    expect(getPathname()).toBe(expected);
  });

  it('that launched the app opens its target', async () => {
    const takeLaunchNotification = jest
      .fn()
      .mockReturnValueOnce({ targetType: 'thread', targetId: ID });

    const { getPathname } = await renderHandler({ takeLaunchNotification });

    expect(getPathname()).toBe(`/threads/${ID}`);
  });

  it('marks its notification as read', async () => {
    const readRequest = mockApi('POST /notifications/{id}/read');
    const { notifications } = await renderHandler({});

    act(() =>
      notifications.addTapListener.mock.lastCall?.[0]({ targetType: 'saved', notificationId: ID }),
    );
    await flushUpdates(10);

    expect(readRequest).toHaveBeenCalledWith(
      expect.objectContaining({ path: `/notifications/${ID}/read` }),
    );
  });
});

test.each([
  ['open-thread', true],
  ['other-thread', false],
])('the alert for a message in %s is hidden: %s', async (targetId, expected) => {
  const { adapters } = renderScreen(<PushNotificationHandler />, {
    route: 'threads/[id]',
    url: '/threads/open-thread',
  });
  await flushUpdates();

  const isHidden = jest.mocked(adapters.notifications.setAlertFilter).mock.lastCall?.[0];

  expect(isHidden?.({ targetType: 'thread', targetId })).toBe(expected);
});
