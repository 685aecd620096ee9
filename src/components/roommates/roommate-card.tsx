import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Roommate } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useCampus } from '@/queries/use-campuses';
import { formatMoney } from '@/utils/money';

import { CommonTraitTags } from './common-trait-tags';
import { ContactButtons } from './contact-buttons';
import { MemberName } from './member-name';
import { formatLanguages, formatMoveIn, formatSuburbs } from './roommate-labels';

const MAX_TRAIT_COUNT = 4;

export function RoommateCard({ roommate }: { roommate: Roommate }) {
  const { t } = useTranslation('roommates');
  const { user, profile, inCommon } = roommate;
  const campus = useCampus(roommate.campusId);

  return (
    <Card role="article" aria-label={user.displayName}>
      <Touchable
        role="link"
        onPress={() => router.push(`/members/${user.id}`)}
        style={styles.summary}
      >
        <Row gap="md">
          <MemberAvatar member={user} size={52} />
          <Column isFlexible>
            <MemberName user={user} />
            {campus && <Text color="gray600">{campus.name}</Text>}
          </Column>
          <Column align="flex-end" style={styles.budget}>
            <Text variant="heading">{formatMoney(profile.budgetWeeklyMax)}</Text>
            <Text variant="caption" color="gray600" align="right">
              {t('card.budgetUnit')}
            </Text>
          </Column>
        </Row>
        <Column gap="xs">
          <IconText icon={MapPin} color="gray700">
            {formatSuburbs(profile.suburbs)}
          </IconText>
          <Row isWrapping style={styles.facts}>
            <IconText icon={Calendar} color="gray700">
              {formatMoveIn(profile.moveIn)}
            </IconText>
            <IconText icon={Languages} color="gray700">
              {formatLanguages(profile.languages)}
            </IconText>
          </Row>
        </Column>
        <CommonTraitTags traits={inCommon} maxCount={MAX_TRAIT_COUNT} />
      </Touchable>
      {/* The list recycles cards, and a pending request or an open sheet belongs to one user. */}
      <ContactButtons key={user.id} user={user} canInvite size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  budget: { maxWidth: '30%' },
  facts: { columnGap: spacing.lg, rowGap: spacing.xs },
});
