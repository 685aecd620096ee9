import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Notification } from '@/api/generated';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PagedList } from '@/components/ui/paged-list';
import { SkeletonList } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { sizes, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/i18n/error-message';
import { useCurrentUser } from '@/queries/use-current-user';
import {
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/queries/use-notifications';
import { showSnackbar } from '@/stores/snackbar-store';

import { NotificationRow } from './notification-row';
import { getTargetDestination, openDestination } from './notification-target';
import { PushPermissionNotice } from './push-permission-notice';

/** Keeps its height when everything is read, so that the rows do not move. */
function ListHeading({ newestId, hasUnreadRow }: { newestId: string; hasUnreadRow: boolean }) {
  const { t } = useTranslation('notifications');
  const hasUnread = (useUnreadNotificationCount() ?? 0) > 0 || hasUnreadRow;
  const markRead = useMarkNotificationRead();

  function handleMarkAllRead() {
    markRead.mutate(
      { id: newestId, includeOlder: true },
      { onError: (error) => showSnackbar(getErrorMessage(error)) },
    );
  }

  return (
    <Row justify="space-between" isWrapping style={styles.heading}>
      <Text role="heading" variant="heading">
        {t('recent')}
      </Text>
      {hasUnread && (
        <TextLink
          label={t('markAllRead')}
          icon={CheckCheck}
          disabled={markRead.isPending}
          onPress={handleMarkAllRead}
        />
      )}
    </Row>
  );
}

export function NotificationList() {
  const { t } = useTranslation('notifications');
  const { role } = useCurrentUser();
  const query = useNotifications();
  const { mutate: markRead } = useMarkNotificationRead();

  if (query.isPending) return <SkeletonList />;
  if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  const [newest] = query.data;

  function renderRow(notification: Notification) {
    const destination = getTargetDestination(notification, role);

    function handlePress() {
      if (!notification.isRead) markRead({ id: notification.id });
      if (destination) openDestination(destination);
    }

    const isPressable = destination !== null || !notification.isRead;
    return (
      <NotificationRow
        notification={notification}
        onPress={isPressable ? handlePress : undefined}
      />
    );
  }

  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={(notification) => notification.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <>
          <PushPermissionNotice style={styles.notice} />
          {newest && (
            <ListHeading
              newestId={newest.id}
              hasUnreadRow={query.data.some((item) => !item.isRead)}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          layout="inline"
          illustration="empty-notifications"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
    />
  );
}

function RowSeparator() {
  return <Divider style={styles.separator} />;
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
  heading: { minHeight: sizes.touchTarget, columnGap: spacing.md },
  separator: { marginLeft: sizes.touchTarget + spacing.md },
});
