import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useDeleteReceiptCheck } from '@/queries/use-receipt-checks';
import { showSnackbar } from '@/stores/snackbar-store';
import { navigateBack } from '@/utils/navigate-back';

export function DeleteCheckButton({ id }: { id: string }) {
  const { t } = useTranslation('bond');
  const sheet = useDisclosure();
  const deletion = useDeleteReceiptCheck(id);

  function handleDeleted() {
    sheet.close();
    showSnackbar(t('deletion.done'));
    navigateBack();
  }

  return (
    <>
      <IconButton icon={Trash} label={t('deletion.label')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={getMutationErrorMessage(deletion)}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
      />
    </>
  );
}
