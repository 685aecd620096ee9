import { router } from 'expo-router';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Thread } from '@/api/generated';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonList } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useOutboxActions } from '@/queries/use-outbox';
import { useThreads } from '@/queries/use-threads';
import { showSnackbar } from '@/stores/snackbar-store';

import { ThreadAvatar } from './thread-avatar';
import { getThreadRoleLabel, getThreadTitle } from './thread-labels';

type GroupOptionsProps = { listingId: string; onClose: () => void };

function GroupOptions({ listingId, onClose }: GroupOptionsProps) {
  const { t } = useTranslation('chat');
  const groupThreadsQuery = useThreads({ type: ['group'] });
  const { queueMessage } = useOutboxActions();

  function shareListing(thread: Thread) {
    queueMessage(thread.id, { text: '', listingId });
    onClose();
    showSnackbar(t('share.done', { name: getThreadTitle(thread) }), {
      label: t('share.openChat'),
      onPress: () => router.push(`/threads/${thread.id}`),
    });
  }

  function openRoommates() {
    onClose();
    router.dismissTo('/roommates');
  }

  if (groupThreadsQuery.isPending) return <SkeletonList count={2} />;
  if (!groupThreadsQuery.data)
    return (
      <ErrorState
        layout="compact"
        error={groupThreadsQuery.error}
        onRetry={groupThreadsQuery.refetch}
      />
    );
  if (groupThreadsQuery.data.length === 0) {
    return (
      <EmptyState
        layout="compact"
        illustration="empty-roommates"
        title={t('share.emptyTitle')}
        message={t('share.emptyMessage')}
        action={{ label: t('list.findRoommates'), onPress: openRoommates }}
      />
    );
  }
  return groupThreadsQuery.data.map((thread) => (
    <Touchable key={thread.id} onPress={() => shareListing(thread)} style={styles.row}>
      <ThreadAvatar thread={thread} size={48} />
      <Column isFlexible>
        <Text variant="bodyLarge" weight="bold" numberOfLines={2}>
          {getThreadTitle(thread)}
        </Text>
        <Text color="gray600">{getThreadRoleLabel(thread)}</Text>
      </Column>
      <Icon icon={SendHorizontal} />
    </Touchable>
  ));
}

export function ShareToGroupSheet({
  isOpen,
  onClose,
  listingId,
}: GroupOptionsProps & { isOpen: boolean }) {
  const { t } = useTranslation('chat');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('share.title')}>
      <GroupOptions listingId={listingId} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
});
