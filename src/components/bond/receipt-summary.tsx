import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import type { ReceiptCheck } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatInstant } from '@/utils/dates';

const BADGES = {
  pending: { tone: 'info', icon: Clock },
  pass: { tone: 'success', icon: Check },
  warn: { tone: 'warning', icon: CircleAlert },
  fail: { tone: 'danger', icon: CircleX },
} as const;

export function ReceiptSummary({ check }: { check: ReceiptCheck }) {
  const { t } = useTranslation('bond');
  const terms = t('result.terms', {
    location: check.suburb ?? check.state,
    rent: check.rentWeekly,
  });

  return (
    <Column gap="xs" align="flex-start" isFlexible>
      <Badge label={t(`result.${check.result}.badge`)} {...BADGES[check.result]} />
      <Text variant="heading" aria-live="polite">
        {t(`result.${check.result}.title`)}
      </Text>
      <Text color="gray600">{`${terms} · ${formatInstant(check.createdAt, 'dayMonth')}`}</Text>
    </Column>
  );
}
