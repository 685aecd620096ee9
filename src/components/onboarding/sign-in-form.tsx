import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneField } from '@/components/onboarding/phone-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getErrorCodeMessage, getMutationErrorMessage } from '@/i18n/error-message';
import { useRequestSignInCode } from '@/queries/use-session';
import { useSessionStore } from '@/stores/session-store';
import { createEmptyPhoneInput, toInternationalPhone, type PhoneInput } from '@/utils/phone';

export function SignInForm() {
  const { t } = useTranslation('onboarding');
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const codeRequest = useRequestSignInCode();
  const [phoneInput, setPhoneInput] = useState(createEmptyPhoneInput);
  const [isPhoneMissing, setIsPhoneMissing] = useState(false);

  function changePhone(input: PhoneInput) {
    setPhoneInput(input);
    setIsPhoneMissing(false);
    if (codeRequest.isError) codeRequest.reset();
  }

  function requestCode() {
    if (codeRequest.isPending) return;
    if (!phoneInput.text.trim()) return setIsPhoneMissing(true);
    codeRequest.mutate(toInternationalPhone(phoneInput), {
      onSuccess: (delivery) => router.push({ pathname: '/sms-code', params: delivery }),
    });
  }

  const requestError = getMutationErrorMessage(codeRequest);

  return (
    <Column gap="md">
      <Text role="heading" variant="title">
        {t('welcome.title')}
      </Text>
      {isSessionExpired && (
        <Notice tone="info" icon={Info} message={getErrorCodeMessage('unauthenticated')} />
      )}
      <PhoneField
        value={phoneInput}
        onChange={changePhone}
        onSubmit={requestCode}
        error={isPhoneMissing ? t('phone.required') : requestError}
      />
      <Button
        label={t('welcome.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      <Text variant="caption" color="gray600" align="center">
        {t('welcome.note')}
      </Text>
    </Column>
  );
}
