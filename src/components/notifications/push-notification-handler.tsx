import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import type { NotificationData } from '@/adapters/notifications';
import { zPushData } from '@/api/generated/zod.gen';
import { useCurrentUser } from '@/queries/use-current-user';
import { useMarkNotificationRead, useUnreadNotificationCount } from '@/queries/use-notifications';
import { usePushPermission } from '@/queries/use-push';

import { getTargetDestination, openDestination } from './notification-target';
import { usePushRegistration } from './use-push-registration';

const NOTIFICATION_LIST = { path: '/notifications' };

function usePushNavigation() {
  const { notifications } = useAdapters();
  const { role } = useCurrentUser();
  const { mutate: markRead } = useMarkNotificationRead();
  // The index route replaces itself with the home tab, which must be under the opened screen.
  const isRedirecting = usePathname() === '/';

  const handleTap = useEffectEvent((data: NotificationData) => {
    // A newer server can send a target that this version of the app does not know.
    const push = zPushData.safeParse(data).data;
    if (push?.notificationId) markRead({ id: push.notificationId });
    openDestination((push && getTargetDestination(push, role)) ?? NOTIFICATION_LIST);
  });

  useEffect(() => {
    if (isRedirecting) return;

    const launchData = notifications.takeLaunchNotification();
    if (launchData) handleTap(launchData);
    return notifications.addTapListener((data) => handleTap(data));
  }, [notifications, isRedirecting]);
}

/** Without this, each message of an open thread would also drop a banner over it. */
function useAlertFilter() {
  const { notifications } = useAdapters();
  const pathname = usePathname();

  useEffect(() => {
    notifications.setAlertFilter(
      ({ targetType, targetId }) => targetType === 'thread' && pathname === `/threads/${targetId}`,
    );
  }, [notifications, pathname]);
}

function useAppIconBadge() {
  const { notifications } = useAdapters();
  const permission = usePushPermission();
  const unreadCount = useUnreadNotificationCount();

  useEffect(() => {
    if (permission !== 'granted' || unreadCount === undefined) return;

    void notifications.setBadgeCount(unreadCount);
    // Signing out unmounts the handler.
    return () => void notifications.setBadgeCount(0);
  }, [notifications, permission, unreadCount]);
}

/** Renders nothing. It is mounted once, behind sign-in. */
export function PushNotificationHandler() {
  usePushRegistration();
  usePushNavigation();
  useAlertFilter();
  useAppIconBadge();
  return null;
}
