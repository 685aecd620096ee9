import { NotificationSettingsScreen } from '@/components/notifications/notification-settings-screen';

export default function NotificationSettingsRoute() {
  return <NotificationSettingsScreen />;
}
