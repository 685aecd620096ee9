import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import type { PublicUser } from '@/api/generated';
import { BlockSheet } from '@/components/chat/block-sheet';
import { ReportSheet } from '@/components/report/report-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { navigateBack } from '@/utils/navigate-back';

import { InviteSheet } from './invite-sheet';

export function MemberMenu({ user, canInvite }: { user: PublicUser; canInvite: boolean }) {
  const { t } = useTranslation(['roommates', 'chat']);
  const requireVerification = useRequireVerification();
  const menuSheet = useDisclosure();
  const inviteSheet = useDisclosure();
  const reportSheet = useDisclosure();
  const blockSheet = useDisclosure();
  const name = user.displayName;
  // The footer's button opens a shared team instead, so only this action invites a teammate to another one.
  const inviteAction = {
    label: t('card.invite'),
    icon: UserPlus,
    onPress: () => requireVerification(inviteSheet.open),
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t('member.menu')} onPress={menuSheet.open} />
      <ActionSheet
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        title={name}
        actions={[
          ...(canInvite ? [inviteAction] : []),
          { label: t('chat:thread.reportMember', { name }), icon: Flag, onPress: reportSheet.open },
          {
            label: t('chat:thread.blockMember', { name }),
            icon: Ban,
            isDestructive: true,
            onPress: blockSheet.open,
          },
        ]}
      />
      {canInvite && (
        <InviteSheet isOpen={inviteSheet.isOpen} onClose={inviteSheet.close} invitee={user} />
      )}
      <ReportSheet
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
        targetType="user"
        targetId={user.id}
      />
      <BlockSheet
        isOpen={blockSheet.isOpen}
        onClose={blockSheet.close}
        user={user}
        onBlocked={navigateBack}
      />
    </>
  );
}
