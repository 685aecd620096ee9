import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import type { BondRule } from '@/api/generated';
import { IconDisc } from '@/components/ui/icon-disc';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatInstant } from '@/utils/dates';

const STEPS = [
  { name: 'inspect', icon: Eye },
  { name: 'receipt', icon: FileText },
  { name: 'confirm', icon: MailCheck },
] as const;

export function PaymentSteps({ rule }: { rule: BondRule }) {
  const { t } = useTranslation('bond');

  return (
    <Column gap="lg">
      <SectionHeading title={t('steps.title')} />
      {STEPS.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start">
          <IconDisc icon={icon} color="lime800" background="lime100" />
          <Column isFlexible>
            <Text weight="bold">{t(`steps.${name}.title`)}</Text>
            <Text color="gray600">{t(`steps.${name}.message`, { body: rule.lodgeBody })}</Text>
          </Column>
        </Row>
      ))}
      <Text variant="caption" color="gray600">
        {t('rules.disclaimer', { date: formatInstant(rule.updatedAt, 'date') })}
      </Text>
    </Column>
  );
}
