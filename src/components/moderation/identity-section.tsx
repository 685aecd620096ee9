import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import type { IdentityEvidence } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';

import { EvidencePhoto } from './evidence-photo';

export function IdentitySection({ identity, name }: { identity: IdentityEvidence; name: string }) {
  const { t } = useTranslation(['moderation', 'verification']);
  const { documentKey, documentType, selfieKey } = identity;

  return (
    <Column gap="lg">
      <Row gap="md" align="flex-start">
        {documentKey && (
          <EvidencePhoto
            mediaKey={documentKey}
            label={t(`verification:documentTypes.${documentType}`)}
            isCompared
          />
        )}
        {selfieKey && (
          <EvidencePhoto mediaKey={selfieKey} label={t('evidence.selfie')} isCompared />
        )}
      </Row>
      <Notice tone="info" icon={ListChecks} message={t('evidence.identityChecks', { name })} />
    </Column>
  );
}
