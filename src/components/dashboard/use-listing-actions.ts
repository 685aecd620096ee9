import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardItem } from '@/components/dashboard/dashboard-items';
import { openEditor } from '@/components/editor/open-editor';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { getErrorMessage } from '@/i18n/error-message';
import {
  useChangeListingStatus,
  useDuplicateListing,
  useRemoveListing,
} from '@/queries/use-host-listings';
import { showSnackbar } from '@/stores/snackbar-store';
import { hasErrorCode } from '@/utils/api-error';
import { createUuid } from '@/utils/uuid';

export type ConfirmedAction = 'pause' | 'resume' | 'fill' | 'duplicate' | 'remove';

export type ListingActions = ReturnType<typeof useListingActions>;

type Confirmation = { id: string; action: ConfirmedAction; duplicateId: string };

/** Holds the listing menu and the confirmation of its actions. Render `ListingActionSheets` with it. */
export function useListingActions() {
  const { t } = useTranslation('dashboard');
  const requireVerification = useRequireVerification();
  const statusChange = useChangeListingStatus();
  const duplication = useDuplicateListing();
  const removal = useRemoveListing();
  // The item and the confirmation outlive their sheets, which show them while closing.
  const [menuItem, setMenuItem] = useState<DashboardItem>();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function openMenu(item: DashboardItem) {
    setMenuItem(item);
    setOpenSheet('menu');
  }

  function closeSheet(sheet: 'menu' | 'confirmation') {
    setOpenSheet((current) => (current === sheet ? null : current));
  }

  function requestAction(id: string, action: ConfirmedAction) {
    function openConfirmation() {
      setConfirmation({ id, action, duplicateId: createUuid() });
      setErrorMessage(undefined);
      setOpenSheet('confirmation');
    }

    if (action === 'resume') requireVerification(openConfirmation);
    else openConfirmation();
  }

  function sendAction({ id, action, duplicateId }: Confirmation) {
    if (action === 'remove') return removal.mutateAsync(id);
    if (action === 'duplicate') return duplication.mutateAsync({ id, newId: duplicateId });
    return statusChange.mutateAsync({ id, change: action });
  }

  async function confirmAction() {
    if (!confirmation) return;
    const { id, action, duplicateId } = confirmation;

    try {
      await sendAction(confirmation);
      closeSheet('confirmation');
      if (action === 'duplicate') openEditor(duplicateId);
      else showSnackbar(t(`actions.${action}.done`));
    } catch (error) {
      if (!hasErrorCode(error, 'validation_failed')) return setErrorMessage(getErrorMessage(error));
      closeSheet('confirmation');
      showSnackbar(getErrorMessage(error), { label: t('edit'), onPress: () => openEditor(id) });
    }
  }

  return {
    menuItem,
    action: confirmation?.action,
    openSheet,
    errorMessage,
    isPending: statusChange.isPending || duplication.isPending || removal.isPending,
    openMenu,
    closeSheet,
    requestAction,
    confirmAction,
  };
}
