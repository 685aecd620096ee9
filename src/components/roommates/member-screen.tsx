import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { radii, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/queries/use-current-user';
import { useMember } from '@/queries/use-roommates';
import { hasErrorCode } from '@/utils/api-error';
import { navigateBack } from '@/utils/navigate-back';

import { ContactButtons } from './contact-buttons';
import { MemberDetails } from './member-details';
import { MemberMenu } from './member-menu';

export function MemberScreen() {
  const { t } = useTranslation(['roommates', 'ui']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const viewer = useCurrentUser();
  const memberQuery = useMember(id);
  // A cached profile must not outlive a block, a suspension or its owner hiding it.
  const isUnavailable = hasErrorCode(memberQuery.error, 'member_not_found');
  const member = isUnavailable ? undefined : memberQuery.data;
  const isSelf = id === viewer.id;
  const canInvite = Boolean(member?.canInvite) && viewer.role === 'student';

  function renderBody() {
    if (isUnavailable)
      return (
        <EmptyState
          illustration="empty-roommates"
          title={t('errors.member_not_found')}
          action={{ label: t('ui:back'), onPress: navigateBack }}
        />
      );
    if (memberQuery.isLoadingError)
      return <ErrorState error={memberQuery.error} onRetry={memberQuery.refetch} />;
    if (!member) {
      return (
        <ScrollBody>
          <SkeletonGroup style={styles.skeleton}>
            <SkeletonBlock width={96} height={96} radius={48} />
            <SkeletonBlock width="48%" height={24} />
            <SkeletonBlock width="72%" />
            <SkeletonBlock width="100%" height={220} radius={radii.card} />
          </SkeletonGroup>
        </ScrollBody>
      );
    }
    return (
      <ScrollBody
        onRefresh={memberQuery.refetch}
        isFooterRaised
        footer={
          member.canMessage ? (
            <ContactButtons user={member.user} canInvite={canInvite} />
          ) : undefined
        }
      >
        <MemberDetails member={member} isSelf={isSelf} />
      </ScrollBody>
    );
  }

  return (
    <StackScreen
      title={t('member.title')}
      actions={member && !isSelf && <MemberMenu user={member.user} canInvite={canInvite} />}
    >
      {renderBody()}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg },
});
