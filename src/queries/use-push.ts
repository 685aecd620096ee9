import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/adapters-context';
import type { DeviceToken } from '@/adapters/notifications';
import { registerDeviceToken } from '@/api/generated';
import { pushPermissionKey } from '@/queries/keys/notifications';
import { useNotificationSettings } from '@/queries/use-notification-settings';
import { isNetworkError } from '@/utils/api-error';

const MAX_REGISTRATION_RETRY_COUNT = 10;

/** Returns undefined while loading, and always if the server has no push gateway. */
export function usePushPermission() {
  const { notifications } = useAdapters();
  const isPushAvailable =
    useNotificationSettings({ isBackground: true }).data?.isPushAvailable ?? false;

  return useQuery({
    queryKey: pushPermissionKey,
    queryFn: () => notifications.getPermission(),
    enabled: isPushAvailable,
    // The user can change the permission in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useRequestPushPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(pushPermissionKey, permission),
  });
}

export function useRegisterDeviceToken() {
  return useMutation({
    scope: { id: 'device-token' },
    mutationFn: (deviceToken: DeviceToken) =>
      registerDeviceToken({ body: deviceToken, isBackground: true }),
    retry: (failureCount, error) =>
      isNetworkError(error) && failureCount < MAX_REGISTRATION_RETRY_COUNT,
  });
}
