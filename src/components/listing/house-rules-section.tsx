import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HouseRulePreset } from '@/api/generated';
import { IconText } from '@/components/ui/icon-text';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { HOUSE_RULE_ICONS } from '@/constants/listing-options';

type HouseRulesSectionProps = { presets: HouseRulePreset[]; customRules: string[] };

export function HouseRulesSection({ presets, customRules }: HouseRulesSectionProps) {
  const { t } = useTranslation('listing');
  if (presets.length === 0 && customRules.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeading title={t('houseRules')} />
      <Row gap="sm" align="flex-start" isWrapping>
        {presets.map((preset) => (
          <IconText
            key={preset}
            icon={HOUSE_RULE_ICONS[preset]}
            color="gray900"
            style={styles.preset}
          >
            {t(`houseRule.${preset}`)}
          </IconText>
        ))}
        {customRules.map((rule, index) => (
          <IconText key={index} icon={Check} color="gray900" style={styles.customRule}>
            {rule}
          </IconText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  preset: { width: '48%' },
  customRule: { width: '100%' },
});
