import { useTranslation } from 'react-i18next';

import { PanelScreen } from '@/components/ui/panel-screen';
import { useCurrentUser } from '@/queries/use-current-user';

import { HostChats } from './host-chats';
import { StudentChats } from './student-chats';

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const user = useCurrentUser();

  return (
    <PanelScreen title={t('list.title')}>
      {user.role === 'host' ? <HostChats /> : <StudentChats />}
    </PanelScreen>
  );
}
