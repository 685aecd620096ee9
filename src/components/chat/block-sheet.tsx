import { useTranslation } from 'react-i18next';

import type { PublicUser } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useSetUserBlocked } from '@/queries/use-blocks';
import { showSnackbar } from '@/stores/snackbar-store';

type BlockSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  user: Pick<PublicUser, 'id' | 'displayName'>;
  /** Lets a screen that shows the blocked user navigate away. */
  onBlocked?: () => void;
};

export function BlockSheet({ isOpen, onClose, user, onBlocked }: BlockSheetProps) {
  const { t } = useTranslation('chat');
  const setBlocked = useSetUserBlocked();

  function closeSheet() {
    setBlocked.reset();
    onClose();
  }

  function handleSuccess() {
    onClose();
    showSnackbar(t('block.done', { name: user.displayName }));
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('block.title', { name: user.displayName })}
      message={t('block.message')}
      confirmLabel={t('block.confirm')}
      isDestructive
      isLoading={setBlocked.isPending}
      error={getMutationErrorMessage(setBlocked)}
      onConfirm={() =>
        setBlocked.mutate({ userId: user.id, isBlocked: true }, { onSuccess: handleSuccess })
      }
    />
  );
}
