import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import type { ReportRequest } from '@/api/generated';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { useDisclosure } from '@/hooks/use-disclosure';

import { ReportSheet } from './report-sheet';

export function ReportLink(target: Pick<ReportRequest, 'targetType' | 'targetId'>) {
  const { t } = useTranslation('report');
  const sheet = useDisclosure();

  return (
    <Row justify="center">
      <TextLink
        label={t(`title.${target.targetType}`)}
        icon={Flag}
        color="gray700"
        isUnderlined
        onPress={sheet.open}
      />
      <ReportSheet isOpen={sheet.isOpen} onClose={sheet.close} {...target} />
    </Row>
  );
}
