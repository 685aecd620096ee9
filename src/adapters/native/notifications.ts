import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceToken, NotificationData, NotificationsAdapter } from '@/adapters/notifications';
import { i18n } from '@/i18n/i18n';

const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notificationChannelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toDeviceToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

/** A push that is sent straight to APNs has its custom fields in the trigger's payload. */
function getNotificationData({ request }: Notifications.Notification): NotificationData {
  const { content, trigger } = request;
  const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...payload, ...content.data };
}

export const nativeNotifications: NotificationsAdapter = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report `denied` before their first prompt.
    const hasAndroidPrompt = Platform.OS === 'android' && Platform.Version >= 33;
    return hasAndroidPrompt && !granted && canAskAgain ? 'undetermined' : status;
  },

  async requestPermission() {
    // Android 13 shows its permission prompt only after a channel exists.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async getDeviceToken() {
    // Android 12 and earlier grant the permission without a request.
    await createAndroidChannel();
    try {
      return toDeviceToken(await Notifications.getDevicePushTokenAsync());
    } catch {
      // Registration fails without Google Play services, which phones sold in China lack.
      return null;
    }
  },

  addTokenListener(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toDeviceToken(token)),
    );
    return () => subscription.remove();
  },

  takeLaunchNotification() {
    const response = Notifications.getLastNotificationResponse();
    Notifications.clearLastNotificationResponse();
    return response && getNotificationData(response.notification);
  },

  addTapListener(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      Notifications.clearLastNotificationResponse();
      listener(getNotificationData(response.notification));
    });
    return () => subscription.remove();
  },

  setAlertFilter(isHidden) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = !isHidden(getNotificationData(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: false,
          shouldSetBadge: false,
        };
      },
    });
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },
};
