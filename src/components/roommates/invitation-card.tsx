import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ReceivedInvitation } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { getErrorMessage, getMutationErrorMessage } from '@/i18n/error-message';
import { useAcceptInvitation, useDeclineInvitation } from '@/queries/use-groups';
import { showSnackbar } from '@/stores/snackbar-store';

import { MemberRow } from './member-row';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { t } = useTranslation('roommates');
  const requireVerification = useRequireVerification();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const declineSheet = useDisclosure();
  const { id, inviter, members } = invitation;
  const otherMembers = members.filter((member) => member.id !== inviter.id);

  // The refresh that follows an answer unmounts this card, which would drop the callbacks of `mutate`.
  async function joinGroup() {
    try {
      const group = await accept.mutateAsync(id);
      router.push(`/groups/${group.id}`);
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  return (
    <Card tone="highlight">
      <MemberRow user={inviter} detail={t('invitation.detail')} hasChevron />
      {otherMembers.map((member) => (
        <MemberRow key={member.id} user={member} detail={t('invitation.otherMember')} hasChevron />
      ))}
      <ButtonRow>
        <Button
          label={t('invitation.decline')}
          variant="outline"
          size="small"
          disabled={accept.isPending}
          onPress={declineSheet.open}
        />
        <Button
          label={t('invitation.accept')}
          size="small"
          isLoading={accept.isPending}
          onPress={() => requireVerification(joinGroup)}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={declineSheet.isOpen}
        onClose={declineSheet.close}
        title={t('invitation.declineTitle')}
        message={t('invitation.declineMessage', { name: inviter.displayName })}
        confirmLabel={t('invitation.declineConfirm')}
        isDestructive
        isLoading={decline.isPending}
        error={getMutationErrorMessage(decline)}
        onConfirm={() => decline.mutate(id, { onSuccess: declineSheet.close })}
      />
    </Card>
  );
}
