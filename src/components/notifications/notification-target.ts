import { router } from 'expo-router';

import type { NotificationTargetType, Role } from '@/api/generated';
import { ROLE_TABS, type TabName } from '@/constants/role-tabs';
import { openTab } from '@/utils/open-tab';

type NotificationTarget = { targetType: NotificationTargetType; targetId?: string | null };

type Destination = { path: string; isTab?: boolean };

function getTabDestination(tab: TabName, role: Role): Destination | null {
  return ROLE_TABS[role].includes(tab) ? { path: `/${tab}`, isTab: true } : null;
}

/** Returns null for a target without a screen, and for a tab that `role` does not have. */
export function getTargetDestination(
  { targetType, targetId }: NotificationTarget,
  role: Role,
): Destination | null {
  switch (targetType) {
    case 'listing':
      return { path: `/listings/${targetId}` };
    case 'host_listing':
      return getTabDestination('dashboard', role) ?? { path: `/listings/${targetId}` };
    case 'slots':
      return { path: `/listings/${targetId}/slots` };
    case 'thread':
      return { path: `/threads/${targetId}` };
    case 'receipt':
      return { path: `/bond/receipts/${targetId}` };
    case 'group':
      return { path: `/groups/${targetId}` };
    case 'verification':
      return { path: '/verification' };
    case 'saved':
      return { path: '/saved' };
    case 'inspections':
      return getTabDestination('inspections', role);
    case 'invitations':
      return getTabDestination('roommates', role);
    default:
      return null;
  }
}

export function openDestination({ path, isTab }: Destination) {
  if (isTab) openTab(path);
  else router.navigate(path);
}
