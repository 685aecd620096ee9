import type { Role } from '@/api/generated';

export type TabName =
  'queue' | 'dashboard' | 'search' | 'roommates' | 'chats' | 'inspections' | 'profile';

/** A role's first tab is its home screen. */
export const ROLE_TABS: Record<Role, readonly [TabName, ...TabName[]]> = {
  student: ['search', 'roommates', 'chats', 'inspections', 'profile'],
  host: ['dashboard', 'chats', 'inspections', 'profile'],
  moderator: ['queue', 'search', 'profile'],
};
