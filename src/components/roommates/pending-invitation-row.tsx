import { useTranslation } from 'react-i18next';

import type { GroupInvitation } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useWithdrawInvitation } from '@/queries/use-groups';
import { formatRelativeTime } from '@/utils/dates';

import { MemberRow } from './member-row';

export function PendingInvitationRow({ invitation }: { invitation: GroupInvitation }) {
  const { t } = useTranslation('roommates');
  const withdraw = useWithdrawInvitation();
  const sheet = useDisclosure();
  const name = invitation.invitee.displayName;

  return (
    <Row gap="md">
      <Column isFlexible>
        <MemberRow user={invitation.invitee} detail={formatRelativeTime(invitation.createdAt)} />
      </Column>
      <TextLink
        label={t('group.withdraw')}
        aria-label={`${t('group.withdraw')}: ${name}`}
        color="red700"
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('group.withdrawTitle', { name })}
        confirmLabel={t('group.withdrawConfirm')}
        isDestructive
        isLoading={withdraw.isPending}
        error={getMutationErrorMessage(withdraw)}
        onConfirm={() => withdraw.mutate(invitation.id, { onSuccess: sheet.close })}
      />
    </Row>
  );
}
