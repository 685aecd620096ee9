import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/onboarding/code-entry';
import { StackScreen } from '@/components/ui/stack-screen';
import { useRequestSignInCode, useSignIn } from '@/queries/use-session';
import { navigateBack } from '@/utils/navigate-back';
import { formatPhone } from '@/utils/phone';

export function SmsCodeScreen() {
  const { t } = useTranslation('onboarding');
  const { phone, resendAfterSeconds } = useLocalSearchParams<{
    phone?: string;
    resendAfterSeconds?: string;
  }>();
  const codeRequest = useRequestSignInCode();
  const signIn = useSignIn();

  if (!phone) return <Redirect href="/welcome" />;
  return (
    <StackScreen>
      <CodeEntry
        destination={formatPhone(phone)}
        description={t('code.smsDescription')}
        resendAfterSeconds={Number(resendAfterSeconds) || 0}
        onEdit={navigateBack}
        onSubmit={(code) => signIn.mutateAsync({ phone, code })}
        onResend={() => codeRequest.mutateAsync(phone)}
      />
    </StackScreen>
  );
}
