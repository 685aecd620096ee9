import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { PublicUser } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { useGroups } from '@/queries/use-groups';
import { useOpenRoommateThread } from '@/queries/use-roommates';

import { InviteSheet } from './invite-sheet';

type ContactButtonsProps = { user: PublicUser; canInvite: boolean; size?: 'regular' | 'small' };

export function ContactButtons({ user, canInvite, size }: ContactButtonsProps) {
  const { t } = useTranslation('roommates');
  const requireVerification = useRequireVerification();
  const openThread = useOpenRoommateThread();
  const inviteSheet = useDisclosure();
  const { data: groups = [] } = useGroups();
  const joinedGroup = groups.find(({ members }) =>
    members.some((member) => member.user.id === user.id),
  );
  const sharedGroup =
    joinedGroup ??
    groups.find(({ invitations }) => invitations.some(({ invitee }) => invitee.id === user.id));

  return (
    <>
      <ButtonRow>
        <Button
          label={t('card.message')}
          variant="outline"
          size={size}
          isLoading={openThread.isPending}
          onPress={() => requireVerification(() => openThread.mutate(user.id))}
        />
        {sharedGroup && (
          <Button
            label={t(joinedGroup ? 'card.inTeam' : 'card.invited')}
            icon={joinedGroup ? Users : Clock}
            variant="outline"
            size={size}
            onPress={() => router.push(`/groups/${sharedGroup.id}`)}
          />
        )}
        {!sharedGroup && canInvite && (
          <Button
            label={t('card.invite')}
            icon={UserPlus}
            size={size}
            onPress={() => requireVerification(inviteSheet.open)}
          />
        )}
      </ButtonRow>
      <InviteSheet isOpen={inviteSheet.isOpen} onClose={inviteSheet.close} invitee={user} />
    </>
  );
}
