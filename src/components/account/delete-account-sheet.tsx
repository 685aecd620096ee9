import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/checkbox';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useDeleteAccount } from '@/queries/use-account';
import { showSnackbar } from '@/stores/snackbar-store';

export function DeleteAccountSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('account');
  const deleteAccount = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [wasAttempted, setWasAttempted] = useState(false);

  function closeSheet() {
    setIsAcknowledged(false);
    setWasAttempted(false);
    if (deleteAccount.isError) deleteAccount.reset();
    onClose();
  }

  function confirmDeletion() {
    setWasAttempted(true);
    if (!isAcknowledged) return;
    // Success unmounts this sheet, so a callback of `mutate` would not run. A failure appears in the sheet.
    deleteAccount.mutateAsync().then(
      () => showSnackbar(t('deletion.done')),
      () => undefined,
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isDestructive
      isLoading={deleteAccount.isPending}
      error={getMutationErrorMessage(deleteAccount)}
      onConfirm={confirmDeletion}
    >
      <Text color="gray600">{t('privacy.deletion.text')}</Text>
      <Checkbox
        label={t('deletion.acknowledgement')}
        value={isAcknowledged}
        onChange={setIsAcknowledged}
        error={wasAttempted && !isAcknowledged ? t('deletion.acknowledgementRequired') : undefined}
      />
    </ConfirmSheet>
  );
}
