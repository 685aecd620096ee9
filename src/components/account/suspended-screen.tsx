import { useTranslation } from 'react-i18next';

import { NotificationRow } from '@/components/notifications/notification-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useCurrentUserQuery } from '@/queries/use-current-user';
import { useNotifications } from '@/queries/use-notifications';

import { SessionMenu } from './session-menu';

export function SuspendedScreen() {
  const { t } = useTranslation('account');
  const userQuery = useCurrentUserQuery();
  const decision = useNotifications().data?.find(({ type }) => type === 'account_suspended');

  return (
    <StackScreen navigation="none">
      <ScrollBody onRefresh={userQuery.refetch}>
        <EmptyState
          layout="compact"
          illustration="account-suspended"
          title={t('suspended.title')}
          message={t('suspended.message')}
        />
        {decision && <NotificationRow notification={{ ...decision, isRead: true }} />}
        <SessionMenu />
      </ScrollBody>
    </StackScreen>
  );
}
