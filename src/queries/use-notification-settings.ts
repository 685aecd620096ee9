import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getNotificationSettings,
  setNotificationCategory,
  type NotificationCategory,
  type NotificationSettings,
} from '@/api/generated';
import { notificationSettingsKey } from '@/queries/keys/notifications';

export function useNotificationSettings({ isBackground = false } = {}) {
  return useQuery({
    queryKey: notificationSettingsKey,
    queryFn: async ({ signal }) => (await getNotificationSettings({ signal })).data,
    meta: { isBackground },
  });
}

export function useSetNotificationCategory(category: NotificationCategory) {
  const queryClient = useQueryClient();

  return useMutation({
    // Requests for one category run in order, so the last tap decides.
    scope: { id: `notification-category-${category}` },
    mutationFn: (isEnabled: boolean) =>
      setNotificationCategory({ path: { category }, body: { isEnabled }, isBackground: true }),
    onSuccess: async (_response, isEnabled) => {
      await queryClient.cancelQueries({ queryKey: notificationSettingsKey });
      queryClient.setQueryData<NotificationSettings>(notificationSettingsKey, (settings) => {
        if (!settings) return settings;
        const otherCategories = settings.mutedCategories.filter((muted) => muted !== category);
        return {
          ...settings,
          mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
        };
      });
    },
  });
}
