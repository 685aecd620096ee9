import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { ModerationItem } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { IconText } from '@/components/ui/icon-text';

export type Verdict = 'approve' | 'reject';

type VerdictButtonsProps = Pick<ButtonProps, 'size'> & {
  item: ModerationItem;
  onPress: (verdict: Verdict) => void;
};

export function VerdictButtons({ item, size, onPress }: VerdictButtonsProps) {
  const { t } = useTranslation('moderation');

  if (item.report?.isOwn) {
    return (
      <IconText icon={Info} color="gray600">
        {t('errors.own_moderation_item')}
      </IconText>
    );
  }
  return (
    <ButtonRow>
      <Button
        label={t(`reject.${item.kind}`)}
        variant="outline"
        size={size}
        onPress={() => onPress('reject')}
      />
      <Button label={t(`approve.${item.kind}`)} size={size} onPress={() => onPress('approve')} />
    </ButtonRow>
  );
}
