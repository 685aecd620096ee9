import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuCard, MenuRow } from '@/components/ui/menu';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSignOut } from '@/queries/use-session';

import { DeleteAccountSheet } from './delete-account-sheet';

export function SessionMenu() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const signOutSheet = useDisclosure();
  const deletionSheet = useDisclosure();

  return (
    <>
      <MenuCard>
        <MenuRow
          icon={LogOut}
          label={t('signOut.action')}
          trailingIcon={null}
          onPress={signOutSheet.open}
        />
        <MenuRow
          icon={Trash}
          label={t('deletion.action')}
          trailingIcon={null}
          isDestructive
          onPress={deletionSheet.open}
        />
      </MenuCard>
      <ConfirmSheet
        isOpen={signOutSheet.isOpen}
        onClose={signOutSheet.close}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
      <DeleteAccountSheet isOpen={deletionSheet.isOpen} onClose={deletionSheet.close} />
    </>
  );
}
