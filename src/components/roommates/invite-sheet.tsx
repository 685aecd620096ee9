import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group, PublicUser } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OptionCard } from '@/components/ui/option-card';
import { Column } from '@/components/ui/stack';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useCurrentUser } from '@/queries/use-current-user';
import { useCreateInvitation, useGroups } from '@/queries/use-groups';
import { showSnackbar } from '@/stores/snackbar-store';
import { createUuid } from '@/utils/uuid';

import { getGroupTitle } from './roommate-labels';

function canJoin({ isFull, members, invitations }: Group, userId: string): boolean {
  return (
    !isFull &&
    members.every(({ user }) => user.id !== userId) &&
    invitations.every(({ invitee }) => invitee.id !== userId)
  );
}

type InviteSheetProps = { isOpen: boolean; onClose: () => void; invitee: PublicUser };

export function InviteSheet({ isOpen, onClose, invitee }: InviteSheetProps) {
  const { t } = useTranslation('roommates');
  const user = useCurrentUser();
  const { data: groups = [] } = useGroups();
  const invite = useCreateInvitation();
  const [invitationId, setInvitationId] = useState(createUuid);
  // Undefined until the user chooses, and null for a new group.
  const [chosenGroupId, setChosenGroupId] = useState<string | null>();
  const joinableGroups = groups.filter((group) => canJoin(group, invitee.id));
  const groupId =
    chosenGroupId === null
      ? undefined
      : (joinableGroups.find(({ id }) => id === chosenGroupId) ?? joinableGroups[0])?.id;

  function closeSheet() {
    invite.reset();
    onClose();
  }

  function handleSuccess(group: Group) {
    closeSheet();
    setInvitationId(createUuid());
    showSnackbar(t('invite.sent', { name: invitee.displayName }), {
      label: t('invite.viewTeam'),
      onPress: () => router.push(`/groups/${group.id}`),
    });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('invite.title', { name: invitee.displayName })}
      message={t('invite.message')}
      confirmLabel={t('invite.send')}
      isLoading={invite.isPending}
      error={getMutationErrorMessage(invite)}
      onConfirm={() =>
        invite.mutate(
          { id: invitationId, inviteeId: invitee.id, groupId },
          { onSuccess: handleSuccess },
        )
      }
    >
      {joinableGroups.length > 0 && (
        <Column gap="sm" role="radiogroup" aria-label={t('teams.title')}>
          {joinableGroups.map((group) => (
            <OptionCard
              key={group.id}
              title={getGroupTitle(group, user.id)}
              description={t('group.memberCount', { number: group.members.length })}
              icon={Users}
              isSelected={group.id === groupId}
              onPress={() => setChosenGroupId(group.id)}
            />
          ))}
          <OptionCard
            title={t('invite.newTeam')}
            icon={Plus}
            isSelected={!groupId}
            onPress={() => setChosenGroupId(null)}
          />
        </Column>
      )}
    </ConfirmSheet>
  );
}
