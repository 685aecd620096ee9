import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import type { IdVerification } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { StepCard } from '@/components/verification/step-card';

function openSubmission() {
  router.push('/verification/id');
}

export function IdStepCard({ verification }: { verification: IdVerification }) {
  const { t } = useTranslation('verification');
  const { idStatus, latestSubmission } = verification;
  const isVerified = idStatus === 'verified';
  const isNameChangePending = isVerified && latestSubmission?.status === 'pending';

  return (
    <StepCard
      testID="id-step"
      icon={IdCard}
      title={t('steps.id.title')}
      description={t(`steps.id.description.${idStatus}`)}
      status={idStatus}
      link={
        isVerified &&
        !isNameChangePending && (
          <TextLink
            label={t('steps.id.changeName')}
            trailingIcon={ChevronRight}
            isInline
            onPress={openSubmission}
          />
        )
      }
    >
      {isNameChangePending && (
        <Notice
          tone="warning"
          icon={Clock}
          message={t('steps.id.nameChangePending', { name: latestSubmission.displayName })}
        />
      )}
      {latestSubmission?.rejectionReason && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={isVerified ? t('steps.id.nameChangeRejected') : undefined}
          message={t(`rejectionReasons.${latestSubmission.rejectionReason}`)}
        />
      )}
      {(idStatus === 'none' || idStatus === 'pending') && (
        <Text color="gray600">{t('privacy')}</Text>
      )}
      {(idStatus === 'none' || idStatus === 'rejected') && (
        <Button label={t(`prompt.${idStatus}.action`)} icon={Camera} onPress={openSubmission} />
      )}
    </StepCard>
  );
}
