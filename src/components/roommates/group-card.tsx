import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/queries/use-current-user';

import { getGroupTitle } from './roommate-labels';

export function GroupCard({ group }: { group: Group }) {
  const { t } = useTranslation(['roommates', 'listing']);
  const user = useCurrentUser();
  const details = [
    t('group.memberCount', { number: group.members.length }),
    group.invitations.length > 0 && t('group.invitedCount', { number: group.invitations.length }),
    group.combinedBudgetWeekly > 0 &&
      t('listing:weeklyRent', { amount: group.combinedBudgetWeekly }),
  ];

  return (
    <Card onPress={() => router.push(`/groups/${group.id}`)} style={styles.card}>
      <Row style={styles.avatars}>
        {group.members.slice(0, 3).map((member) => (
          <MemberAvatar key={member.user.id} member={member.user} size={36} style={styles.avatar} />
        ))}
      </Row>
      <Column isFlexible>
        <Text variant="bodyLarge" weight="bold" numberOfLines={2}>
          {getGroupTitle(group, user.id)}
        </Text>
        <Text color="gray600">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Icon icon={ChevronRight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  avatars: { paddingLeft: spacing.sm },
  avatar: { marginLeft: -spacing.sm, borderWidth: 2, borderColor: colors.white },
});
