import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from '@/adapters/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

function setLaunchRequest(request: object) {
  library.getLastNotificationResponse.mockReturnValue({ notification: { request } });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [33, true, 'undetermined'],
  [33, false, 'denied'],
  [32, true, 'denied'],
])(
  'a denial on Android API %d with canAskAgain %s is %s',
  async (version, canAskAgain, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    library.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

    expect(await nativeNotifications.getPermission()).toBe(expected);
  },
);

test('requesting permission creates the Android channel', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await nativeNotifications.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
    'default',
    expect.objectContaining({ name: 'Messages and updates' }),
  );
});

test('registering without a permission request creates the Android channel', async () => {
  await nativeNotifications.getDeviceToken();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(1);
});

test('the device token names its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });

  expect(await nativeNotifications.getDeviceToken()).toEqual({
    platform: 'android',
    token: 'fcm-token',
  });
});

test('a device that cannot register has no token', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('MISSING_INSTANCEID_SERVICE'));

  expect(await nativeNotifications.getDeviceToken()).toBeNull();
});

test.each([
  ['FCM', { content: { data: { targetType: 'thread' } }, trigger: { type: 'push' } }],
  [
    'APNs',
    { content: { data: null }, trigger: { type: 'push', payload: { targetType: 'thread' } } },
  ],
])('a launch notification from %s has its custom fields', (_service, request) => {
  setLaunchRequest(request);

  expect(nativeNotifications.takeLaunchNotification()).toEqual({ targetType: 'thread' });
});

test('taking the launch notification clears it', () => {
  setLaunchRequest({ content: { data: {} }, trigger: null });

  nativeNotifications.takeLaunchNotification();

  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['thread', false],
  ['receipt', true],
])(
  'with threads filtered, a foreground push about a %s has a banner: %s',
  async (targetType, expected) => {
    nativeNotifications.setAlertFilter((data) => data.targetType === 'thread');
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

    const actual = await handleNotification({
      request: { content: { data: { targetType } }, trigger: null },
    });

    expect(actual.shouldShowBanner).toBe(expected);
  },
);
