import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { useGroups, useInvitations } from '@/queries/use-groups';

import { GroupCard } from './group-card';
import { InvitationCard } from './invitation-card';

export function GroupsSection() {
  const { t } = useTranslation(['roommates', 'ui']);
  const invitationsQuery = useInvitations();
  const groupsQuery = useGroups();
  const { data: invitations = [] } = invitationsQuery;
  const { data: groups = [] } = groupsQuery;
  const failedQueries = [invitationsQuery, groupsQuery].filter((query) => query.isLoadingError);

  if (invitations.length + groups.length + failedQueries.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeading title={t('teams.title')} />
      {failedQueries.length > 0 && (
        <Notice tone="warning" message={t('teams.loadFailed')}>
          <TextLink
            label={t('ui:retry')}
            onPress={() => failedQueries.forEach((query) => void query.refetch())}
          />
        </Notice>
      )}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
    </Column>
  );
}
