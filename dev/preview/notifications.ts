import type { NotificationData, NotificationsAdapter } from '@/adapters/notifications';
import { createUuid } from '@/utils/uuid';

import { createPreviewPermission } from './permission';

const DEVICE_TOKEN_KEY = 'device-token';
const LAUNCH_NOTIFICATION_KEY = 'launch-notification';
const TAP_EVENT = 'notification-tap';

/**
 * Dispatch a `notification-tap` CustomEvent on `window` to simulate a tap, or store JSON under
 * `launch-notification` in localStorage and reload to simulate a cold start.
 */
export const previewNotifications: NotificationsAdapter = {
  ...createPreviewPermission('notifications'),

  async getDeviceToken() {
    const token = localStorage.getItem(DEVICE_TOKEN_KEY) ?? createUuid();
    localStorage.setItem(DEVICE_TOKEN_KEY, token);
    return { platform: 'android', token };
  },

  addTokenListener: () => () => {},

  takeLaunchNotification() {
    const data = localStorage.getItem(LAUNCH_NOTIFICATION_KEY);
    localStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
    return data === null ? null : (JSON.parse(data) as NotificationData);
  },

  addTapListener(listener) {
    const handleTap = (event: Event) => listener((event as CustomEvent<NotificationData>).detail);
    window.addEventListener(TAP_EVENT, handleTap);
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },

  setAlertFilter: () => {},
  async setBadgeCount(count) {
    document.title = count > 0 ? `(${count}) Verandah` : 'Verandah';
  },
};
