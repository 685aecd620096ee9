import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/onboarding/code-entry';
import { StackScreen } from '@/components/ui/stack-screen';
import { StudentEmailForm } from '@/components/verification/student-email-form';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useConfirmStudentEmail, useRequestStudentEmailCode } from '@/queries/use-student-email';
import { showSnackbar } from '@/stores/snackbar-store';
import { navigateBack } from '@/utils/navigate-back';

export function StudentEmailScreen() {
  const { t } = useTranslation('verification');
  const requestCode = useRequestStudentEmailCode();
  const confirmEmail = useConfirmStudentEmail();
  const [email, setEmail] = useState('');
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  const editEmail = () => setIsEnteringCode(false);
  useHardwareBack(isEnteringCode ? editEmail : navigateBack);

  async function sendCode(typedEmail: string) {
    // Returning to the form and submitting the same address continues with the code already sent.
    if (typedEmail !== email) setEmail((await requestCode.mutateAsync(typedEmail)).email);
    setIsEnteringCode(true);
  }

  async function submitCode(code: string) {
    await confirmEmail.mutateAsync({ email, code });
    showSnackbar(t('email.verified'));
    navigateBack();
  }

  if (!isEnteringCode) {
    return (
      <StackScreen>
        <StudentEmailForm initialEmail={email} onSubmit={sendCode} />
      </StackScreen>
    );
  }
  return (
    <StackScreen onBack={editEmail}>
      <CodeEntry
        destination={email}
        resendAfterSeconds={requestCode.data?.resendAfterSeconds}
        description={t('email.codeDescription')}
        onEdit={editEmail}
        onSubmit={submitCode}
        onResend={() => requestCode.mutateAsync(email)}
      />
    </StackScreen>
  );
}
