import { NotificationsScreen } from '@/components/notifications/notifications-screen';

export default function NotificationsRoute() {
  return <NotificationsScreen />;
}
