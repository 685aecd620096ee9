import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadNotificationCount } from '@/queries/use-notifications';

/** For the slate header. */
export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const unreadCount = useUnreadNotificationCount() ?? 0;

  return (
    <IconButton
      icon={Bell}
      variant="translucent"
      label={unreadCount > 0 ? t('bellWithUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
