import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { useCurrentUser } from '@/queries/use-current-user';
import { openTab } from '@/utils/open-tab';

import { GroupSummary } from './group-summary';
import { LeaveGroupButton } from './leave-group-button';
import { MemberRow } from './member-row';
import { PendingInvitationRow } from './pending-invitation-row';

export function GroupDetails({ group }: { group: Group }) {
  const { t } = useTranslation(['roommates', 'listing']);
  const { role } = useCurrentUser();

  return (
    <>
      <GroupSummary group={group} />
      <Column gap="md">
        <SectionHeading
          title={t('group.members')}
          detail={t('group.memberCount', { number: group.members.length })}
        />
        {group.members.map(({ user, budgetWeeklyMax: amount }) => (
          <MemberRow
            key={user.id}
            user={user}
            detail={amount === null ? t('group.noBudget') : t('listing:weeklyRent', { amount })}
            hasChevron
          />
        ))}
      </Column>
      {group.invitations.length > 0 && (
        <Column gap="md">
          <SectionHeading title={t('group.invitations')} />
          {group.invitations.map((invitation) => (
            <PendingInvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </Column>
      )}
      <Column gap="sm">
        {group.isFull && <Notice icon={Users} message={t('errors.group_full')} />}
        {!group.isFull && role === 'student' && (
          <Button
            label={t('group.findMembers')}
            icon={UserPlus}
            variant="outline"
            onPress={() => openTab('/roommates')}
          />
        )}
        <LeaveGroupButton groupId={group.id} />
      </Column>
    </>
  );
}
