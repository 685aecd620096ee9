import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { openDestination } from '@/components/notifications/notification-target';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getErrorMessage } from '@/i18n/error-message';
import { useCurrentUser } from '@/queries/use-current-user';
import { useLeaveGroup } from '@/queries/use-groups';
import { showSnackbar } from '@/stores/snackbar-store';

export function LeaveGroupButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation('roommates');
  const { role } = useCurrentUser();
  const leave = useLeaveGroup();
  const sheet = useDisclosure();

  function handleSuccess() {
    sheet.close();
    showSnackbar(t('group.left'));
    // The previous screen may be the group's thread, which is now closed.
    openDestination({ path: role === 'student' ? '/roommates' : '/chats', isTab: true });
  }

  return (
    <>
      <Button label={t('group.leave')} icon={LogOut} variant="dangerOutline" onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('group.leaveTitle')}
        message={t('group.leaveMessage')}
        confirmLabel={t('group.leaveConfirm')}
        isDestructive
        isLoading={leave.isPending}
        error={leave.error ? getErrorMessage(leave.error) : undefined}
        onConfirm={() => leave.mutate(groupId, { onSuccess: handleSuccess })}
      />
    </>
  );
}
