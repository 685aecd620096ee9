import type { ListThreadsData } from '@/api/generated';

export type ThreadFilter = Omit<NonNullable<ListThreadsData['query']>, 'cursor' | 'limit'>;

export const threadKeys = {
  all: ['threads'] as const,
  lists: ['threads', 'list'] as const,
  list: (filter: ThreadFilter) => ['threads', 'list', filter] as const,
  detail: (threadId: string) => ['threads', 'detail', threadId] as const,
  listings: ['threads', 'list', 'listings'] as const,
  unreadCount: ['threads', 'unread-count'] as const,
};

export const messageKeys = {
  history: (threadId: string) => ['messages', threadId] as const,
};
