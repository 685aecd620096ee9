import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/constants/theme';
import { formatMoney } from '@/utils/money';

export function WeeklyRent({
  amount,
  variant = 'headingLarge',
}: {
  amount: number;
  variant?: TextVariant;
}) {
  const { t } = useTranslation('listing');

  return (
    <Text variant={variant}>
      {formatMoney(amount)}
      <Text variant="body" color="gray600" style={{ lineHeight: undefined }}>
        {t('perWeek')}
      </Text>
    </Text>
  );
}
