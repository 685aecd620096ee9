import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IdVerification, User } from '@/api/generated';
import { IconText } from '@/components/ui/icon-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { IdStepCard } from '@/components/verification/id-step-card';
import { StepCard } from '@/components/verification/step-card';
import { spacing } from '@/constants/theme';
import { formatPhone } from '@/utils/phone';

type VerificationStepsProps = { user: User; verification: IdVerification };

export function VerificationSteps({ user, verification }: VerificationStepsProps) {
  const { t } = useTranslation('verification');
  const hasEmailStep = user.role === 'student';
  const isIdVerified = verification.idStatus === 'verified';
  const stepResults = [
    user.phoneVerified,
    isIdVerified,
    ...(hasEmailStep ? [user.studentEmailVerified] : []),
  ];
  const completedCount = stepResults.filter(Boolean).length;

  return (
    <Column gap="md">
      <SectionHeading
        title={t('steps.title')}
        action={
          <Text weight="bold" color="lime700">
            {t('steps.progress', { completed: completedCount, total: stepResults.length })}
          </Text>
        }
      />
      <ProgressBar
        progress={completedCount / stepResults.length}
        segmentCount={stepResults.length}
        label={t('steps.title')}
        style={styles.progress}
      />
      <StepCard
        testID="phone-step"
        icon={Smartphone}
        title={t('steps.phone.title')}
        description={formatPhone(user.phone)}
        status="verified"
      />
      {hasEmailStep && (
        <StepCard
          testID="email-step"
          icon={Mail}
          title={t('steps.email.title')}
          description={user.email ?? t('steps.email.description')}
          status={user.studentEmailVerified ? 'verified' : 'none'}
          link={
            <TextLink
              label={user.studentEmailVerified ? t('steps.email.change') : t('steps.email.add')}
              trailingIcon={ChevronRight}
              isInline
              onPress={() => router.push('/verification/email')}
            />
          }
        />
      )}
      <IdStepCard verification={verification} />
      {!isIdVerified && (
        <IconText icon={Lock} color="gray600" style={styles.lockNote}>
          {t('steps.messagingLocked')}
        </IconText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: spacing.sm },
  lockNote: { alignSelf: 'center', marginTop: spacing.xs },
});
