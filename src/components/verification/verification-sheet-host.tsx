import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Illustration } from '@/components/ui/illustration';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/queries/use-current-user';
import {
  closeVerificationSheet,
  useVerificationSheetStore,
} from '@/stores/verification-sheet-store';

/** The sheet that `useRequireVerification` opens. It is mounted once, behind sign-in. */
export function VerificationSheetHost() {
  const { t } = useTranslation('verification');
  const { idStatus } = useCurrentUser();
  const isOpen = useVerificationSheetStore((state) => state.isOpen);
  const status = idStatus === 'verified' ? 'pending' : idStatus;

  // Approval and sign-out both end the need for the sheet.
  useEffect(() => closeVerificationSheet, [idStatus]);

  function openVerification() {
    closeVerificationSheet();
    router.push('/verification');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeVerificationSheet}
      title={t(`prompt.${status}.title`)}
      isTitleHidden
      footer={
        <>
          <Button label={t(`prompt.${status}.action`)} onPress={openVerification} />
          <Button label={t('prompt.dismiss')} variant="outline" onPress={closeVerificationSheet} />
        </>
      }
    >
      <Column gap="sm" align="center">
        <Illustration name="identity-check" width={180} />
        <Text role="heading" variant="title" align="center">
          {t(`prompt.${status}.title`)}
        </Text>
        <Text variant="bodyLarge" color="gray600" align="center">
          {t(`prompt.${status}.message`)}
        </Text>
      </Column>
    </Sheet>
  );
}
