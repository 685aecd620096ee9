import type { PermissionAdapter } from '@/adapters/permission';

export type DeviceToken = { platform: 'ios' | 'android'; token: string };

/** The custom fields of a push payload. */
export type NotificationData = Record<string, unknown>;

/** Each `add…Listener` returns a function that removes the listener. */
export type NotificationsAdapter = PermissionAdapter & {
  /** Returns null if the device cannot register with APNs or FCM. */
  getDeviceToken: () => Promise<DeviceToken | null>;
  addTokenListener: (listener: (deviceToken: DeviceToken) => void) => () => void;
  /** Returns the notification whose tap launched the app, once. */
  takeLaunchNotification: () => NotificationData | null;
  addTapListener: (listener: (data: NotificationData) => void) => () => void;
  /** While the app is in the foreground, a push that `isHidden` matches shows no alert. */
  setAlertFilter: (isHidden: (data: NotificationData) => boolean) => void;
  setBadgeCount: (count: number) => Promise<void>;
};
