import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PanelScreen } from '@/components/ui/panel-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SkeletonList } from '@/components/ui/skeleton';
import { useGroup } from '@/queries/use-groups';
import { hasErrorCode } from '@/utils/api-error';
import { navigateBack } from '@/utils/navigate-back';

import { GroupDetails } from './group-details';

function GroupBody({ groupId }: { groupId: string }) {
  const { t } = useTranslation(['roommates', 'ui']);
  const groupQuery = useGroup(groupId);

  if (hasErrorCode(groupQuery.error, 'group_not_found')) {
    return (
      <EmptyState
        illustration="empty-roommates"
        title={t('errors.group_not_found')}
        action={{ label: t('ui:back'), onPress: navigateBack }}
      />
    );
  }
  if (groupQuery.isPending) return <SkeletonList variant="row" />;
  if (groupQuery.isLoadingError)
    return <ErrorState error={groupQuery.error} onRetry={groupQuery.refetch} />;
  return (
    <ScrollBody
      onRefresh={groupQuery.refetch}
      isFooterRaised
      footer={
        <Button
          label={t('group.openChat')}
          icon={MessageCircle}
          onPress={() => router.push(`/threads/${groupId}`)}
        />
      }
    >
      <GroupDetails group={groupQuery.data} />
    </ScrollBody>
  );
}

export function GroupScreen() {
  const { t } = useTranslation('roommates');
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <PanelScreen title={t('group.title')} navigation="back">
      <GroupBody groupId={id} />
    </PanelScreen>
  );
}
