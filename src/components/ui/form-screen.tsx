import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/use-disclosure';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { navigateBack } from '@/utils/navigate-back';

import { ConfirmSheet } from './confirm-sheet';
import { StackScreen } from './stack-screen';

type FormScreenProps = { title: string; hasChanges: boolean; children: ReactNode };

/** A StackScreen that asks before going back discards unsaved changes. */
export function FormScreen({ title, hasChanges, children }: FormScreenProps) {
  const { t } = useTranslation('ui');
  const discardSheet = useDisclosure();
  const handleBack = hasChanges ? discardSheet.open : navigateBack;
  useHardwareBack(handleBack);

  function discardChanges() {
    discardSheet.close();
    navigateBack();
  }

  return (
    <StackScreen title={title} onBack={handleBack}>
      <Stack.Screen options={{ gestureEnabled: !hasChanges }} />
      {children}
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        title={t('discardTitle')}
        confirmLabel={t('discard')}
        isDestructive
        onConfirm={discardChanges}
      />
    </StackScreen>
  );
}
