import { useTranslation } from 'react-i18next';

import type { BlockedUser } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { PagedList } from '@/components/ui/paged-list';
import { SkeletonList } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useBlockedUsers, useSetUserBlocked } from '@/queries/use-blocks';
import { showSnackbar } from '@/stores/snackbar-store';
import { formatInstant } from '@/utils/dates';

function BlockedMemberRow({ user, blockedAt }: BlockedUser) {
  const { t } = useTranslation('chat');
  const sheet = useDisclosure();
  const setBlocked = useSetUserBlocked();
  const unblockLabel = t('block.unblockMember', { name: user.displayName });

  function handleSuccess() {
    sheet.close();
    showSnackbar(t('block.unblocked', { name: user.displayName }));
  }

  return (
    <Row gap="md">
      <MemberAvatar member={user} size={48} />
      <Column isFlexible>
        <Text variant="bodyLarge" weight="bold" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="gray600">
          {t('block.blockedOn', { date: formatInstant(blockedAt, 'date') })}
        </Text>
      </Column>
      <Button
        label={t('block.unblock')}
        aria-label={unblockLabel}
        variant="outline"
        size="small"
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={unblockLabel}
        message={t('block.unblockMessage')}
        confirmLabel={t('block.unblock')}
        isLoading={setBlocked.isPending}
        error={getMutationErrorMessage(setBlocked)}
        onConfirm={() =>
          setBlocked.mutate({ userId: user.id, isBlocked: false }, { onSuccess: handleSuccess })
        }
      />
    </Row>
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation('chat');
  const blocksQuery = useBlockedUsers();

  function renderContent() {
    if (blocksQuery.isPending) return <SkeletonList count={3} />;
    if (!blocksQuery.data)
      return <ErrorState error={blocksQuery.error} onRetry={blocksQuery.refetch} />;
    if (blocksQuery.data.length === 0) {
      return (
        <EmptyState
          illustration="empty-roommates"
          title={t('block.emptyTitle')}
          message={t('block.emptyMessage')}
        />
      );
    }
    return (
      <PagedList
        query={blocksQuery}
        data={blocksQuery.data}
        keyExtractor={({ user }) => user.id}
        // The key keeps a recycled row from inheriting another user's sheet and error.
        renderItem={({ item }) => <BlockedMemberRow key={item.user.id} {...item} />}
      />
    );
  }

  return <StackScreen title={t('block.listTitle')}>{renderContent()}</StackScreen>;
}
