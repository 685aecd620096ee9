import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCurrentUser } from '@/queries/use-current-user';
import { useInspectionAction } from '@/queries/use-inspections';
import { formatStart } from '@/utils/inspections';

type EndInspectionButtonProps = { inspection: Inspection; action: 'cancel' | 'decline' };

/** Cancels or declines an inspection after asking. */
export function EndInspectionButton({ inspection, action }: EndInspectionButtonProps) {
  const { t } = useTranslation('inspections');
  const sheet = useDisclosure();
  const mutation = useInspectionAction(action);
  const isHost = useCurrentUser().id === inspection.host.id;
  const otherParty = isHost ? inspection.seeker : inspection.host;

  return (
    <>
      <Button label={t(`actions.${action}`)} variant="outline" onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`${action}.title`)}
        message={t('endMessage', { name: otherParty.displayName, time: formatStart(inspection) })}
        confirmLabel={t(`${action}.confirm`)}
        cancelLabel={t('keep')}
        isDestructive
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(inspection.id, { onSettled: sheet.close })}
      />
    </>
  );
}
