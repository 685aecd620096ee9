import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useCurrentUser } from '@/queries/use-current-user';
import { useLeaveGroup } from '@/queries/use-groups';
import { showSnackbar } from '@/stores/snackbar-store';
import { openTab } from '@/utils/open-tab';

export function LeaveGroupButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation('roommates');
  const { role } = useCurrentUser();
  const leave = useLeaveGroup();
  const sheet = useDisclosure();

  function handleSuccess() {
    sheet.close();
    showSnackbar(t('group.left'));
    // The previous screen may be the group's thread, which is now closed.
    openTab(role === 'student' ? '/roommates' : '/chats');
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
        error={getMutationErrorMessage(leave)}
        onConfirm={() => leave.mutate(groupId, { onSuccess: handleSuccess })}
      />
    </>
  );
}
