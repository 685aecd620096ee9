import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/onboarding/code-entry';
import { PhoneField } from '@/components/onboarding/phone-field';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useChangePhone, useRequestPhoneChangeCode } from '@/queries/use-account';
import { showSnackbar } from '@/stores/snackbar-store';
import { navigateBack } from '@/utils/navigate-back';
import { createEmptyPhoneInput, formatPhone, toInternationalPhone } from '@/utils/phone';

export function ChangePhoneScreen() {
  const { t } = useTranslation(['account', 'onboarding']);
  const codeRequest = useRequestPhoneChangeCode();
  const changePhone = useChangePhone();
  const [phoneInput, setPhoneInput] = useState(createEmptyPhoneInput);
  const [newPhone, setNewPhone] = useState<string | null>(null);

  const editPhone = () => setNewPhone(null);
  useHardwareBack(newPhone ? editPhone : navigateBack);

  function requestCode() {
    if (codeRequest.isPending) return;
    const typedPhone = toInternationalPhone(phoneInput);
    // Returning to the form and submitting the same number continues with the code already sent.
    if (typedPhone === codeRequest.data?.phone) return setNewPhone(typedPhone);
    codeRequest.mutate(typedPhone, { onSuccess: ({ phone }) => setNewPhone(phone) });
  }

  async function submitCode(phone: string, code: string) {
    await changePhone.mutateAsync({ phone, code });
    showSnackbar(t('phone.changed'));
    navigateBack();
  }

  if (newPhone) {
    return (
      <StackScreen onBack={editPhone}>
        <CodeEntry
          destination={formatPhone(newPhone)}
          description={t('phone.codeDescription')}
          resendAfterSeconds={codeRequest.data?.resendAfterSeconds}
          onEdit={editPhone}
          onSubmit={(code) => submitCode(newPhone, code)}
          onResend={() => codeRequest.mutateAsync(newPhone)}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('phone.title')}>
      <FormBody
        footer={
          <Button
            label={t('onboarding:welcome.sendCode')}
            isLoading={codeRequest.isPending}
            onPress={requestCode}
          />
        }
      >
        <Text variant="bodyLarge" color="gray600">
          {t('phone.description')}
        </Text>
        <PhoneField
          value={phoneInput}
          onChange={setPhoneInput}
          onSubmit={requestCode}
          error={getMutationErrorMessage(codeRequest)}
        />
      </FormBody>
    </StackScreen>
  );
}
