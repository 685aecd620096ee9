import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BondRule } from '@/api/generated';
import { openOfficialWebsite } from '@/components/bond/open-official-website';
import { RuleNotes } from '@/components/bond/rule-notes';
import { Accordion } from '@/components/ui/accordion';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

function RuleTile({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.tile}>
      <Text color="blue900">{label}</Text>
      <Text variant="heading" color="blue900">
        {value}
      </Text>
    </View>
  );
}

export function BondRuleSection({ rule }: { rule: BondRule }) {
  const { t } = useTranslation('bond');

  return (
    <Column gap="sm">
      <SectionHeading title={t(`rules.title.${rule.state}`)} />
      <Row gap="sm" align="stretch" isWrapping>
        <RuleTile
          label={t('rules.maxBond')}
          value={t('rules.weeksOfRent', { count: rule.maxWeeks })}
        />
        <RuleTile
          label={t('rules.lodgedWithin')}
          value={t(`rules.days.${rule.lodgeDaysUnit}`, { count: rule.lodgeDays })}
        />
      </Row>
      <View>
        <Touchable role="link" onPress={() => openOfficialWebsite(rule)} style={styles.bodyLink}>
          <Icon icon={Landmark} />
          <Column isFlexible>
            <Text variant="caption" color="gray600">
              {t('rules.lodgedWith')}
            </Text>
            <Text weight="bold">{rule.lodgeBody}</Text>
          </Column>
          <Icon icon={ExternalLink} />
        </Touchable>
        <Divider />
        <Accordion title={t('rules.exceptions')} icon={Info}>
          <RuleNotes notes={rule.notes} />
        </Accordion>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.blue50,
  },
  bodyLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
});
