import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';

export function GroupSummary({ group }: { group: Group }) {
  const { t } = useTranslation(['roommates', 'listing']);
  const hasMemberWithoutBudget = group.members.some((member) => member.budgetWeeklyMax === null);

  return (
    <Card tone="highlight">
      <Column>
        <IconText icon={Wallet} color="gray700">
          {t('group.combinedBudget')}
        </IconText>
        {group.combinedBudgetWeekly > 0 && (
          <Text variant="title">
            {t('listing:weeklyRent', { amount: group.combinedBudgetWeekly })}
          </Text>
        )}
        {hasMemberWithoutBudget && <Text color="gray600">{t('group.partialBudget')}</Text>}
      </Column>
      <Column gap="sm">
        <IconText icon={MapPin} color="gray700">
          {t('group.commonSuburbs')}
        </IconText>
        <Row gap="sm" isWrapping>
          {group.commonSuburbs.map((suburb) => (
            <Tag key={suburb.id} label={suburb.name} tone="white" />
          ))}
          {group.commonSuburbs.length === 0 && (
            <Text color="gray600">{t('group.noCommonSuburbs')}</Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}
