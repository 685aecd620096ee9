import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import {
  getUnreadNotificationCount,
  listNotifications,
  markNotificationRead,
  type NotificationPage,
} from '@/api/generated';
import { createCursorQueryOptions } from '@/queries/cursor-pagination';
import { notificationKeys } from '@/queries/keys/notifications';
import { useCurrentUser } from '@/queries/use-current-user';

type ReadRequest = { id: string; includeOlder?: boolean };

export function useNotifications() {
  const { language } = useCurrentUser();

  return useInfiniteQuery({
    ...createCursorQueryOptions(notificationKeys.list(language), (cursor, signal) =>
      listNotifications({ query: { cursor }, signal }),
    ),
    staleTime: 0,
  });
}

/** Returns undefined until the count has loaded. */
export function useUnreadNotificationCount() {
  return useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: async ({ signal }) => (await getUnreadNotificationCount({ signal })).data.unreadCount,
    meta: { isBackground: true },
  }).data;
}

function markPagesRead(data: InfiniteData<NotificationPage>, { id, includeOlder }: ReadRequest) {
  const ids = data.pages.flatMap((page) => page.items.map((item) => item.id));
  const index = ids.indexOf(id);
  const readIds = new Set(includeOlder && index >= 0 ? ids.slice(index) : [id]);

  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (readIds.has(item.id) ? { ...item, isRead: true } : item)),
  }));
  return { ...data, pages };
}

export function useMarkNotificationRead() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ id, includeOlder }: ReadRequest) =>
      markNotificationRead({ path: { id }, query: { includeOlder }, isBackground: true }),
    onSuccess: (_response, request) => {
      queryClient.setQueriesData<InfiniteData<NotificationPage>>(
        { queryKey: notificationKeys.lists },
        (data) => data && markPagesRead(data, request),
      );
      return queryClient.invalidateQueries({ queryKey: notificationKeys.unreadCount });
    },
  });
}
