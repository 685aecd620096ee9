import { openDestination } from '@/components/notifications/notification-target';

export function openInspections(): void {
  openDestination({ path: '/inspections', isTab: true });
}
