import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { PanelScreen } from '@/components/ui/panel-screen';

import { NotificationList } from './notification-list';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');

  return (
    <PanelScreen
      title={t('title')}
      navigation="back"
      actions={
        <IconButton
          icon={Settings}
          variant="translucent"
          label={t('settings.title')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <NotificationList />
    </PanelScreen>
  );
}
