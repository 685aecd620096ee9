import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';

import type { User, UserUpdate } from '@/api/generated';
import { CampusSheet } from '@/components/geography/campus-sheet';
import { LanguageSheet } from '@/components/onboarding/language-picker';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MenuCard, MenuRow } from '@/components/ui/menu';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getErrorMessage } from '@/i18n/error-message';
import { useCampus } from '@/queries/use-campuses';
import { useUpdateCurrentUser } from '@/queries/use-current-user';
import { showSnackbar } from '@/stores/snackbar-store';

export function PreferencesMenu({ user }: { user: User }) {
  const { t } = useTranslation(['account', 'notifications', 'ui']);
  const campus = useCampus(user.campusId);
  const updateUser = useUpdateCurrentUser();
  const languageSheet = useDisclosure();
  const campusSheet = useDisclosure();
  const roleSheet = useDisclosure();
  const otherRole = user.role === 'host' ? 'student' : 'host';

  function saveChange(update: UserUpdate) {
    updateUser.mutate(update, { onError: (error) => showSnackbar(getErrorMessage(error)) });
  }

  function switchRole() {
    roleSheet.close();
    saveChange({ role: otherRole });
  }

  return (
    <>
      <MenuCard title={t('menu.preferences')}>
        <MenuRow
          icon={Globe}
          label={t('menu.language')}
          value={LANGUAGE_NAMES[user.language]}
          onPress={languageSheet.open}
        />
        {user.role !== 'host' && (
          <MenuRow
            icon={GraduationCap}
            label={t('menu.campus')}
            value={campus?.name ?? t('ui:select')}
            onPress={campusSheet.open}
          />
        )}
        <MenuRow
          icon={Bell}
          label={t('notifications:title')}
          onPress={() => router.push('/settings/notifications')}
        />
        {user.role !== 'moderator' && (
          <MenuRow
            icon={ArrowLeftRight}
            label={t(`switchTo.${otherRole}`)}
            onPress={roleSheet.open}
          />
        )}
      </MenuCard>
      <LanguageSheet
        isOpen={languageSheet.isOpen}
        onClose={languageSheet.close}
        value={user.language}
        onChange={(language) => saveChange({ language })}
      />
      <CampusSheet
        isOpen={campusSheet.isOpen}
        onClose={campusSheet.close}
        value={user.campusId}
        onSelect={({ id }) => saveChange({ campusId: id })}
      />
      <ConfirmSheet
        isOpen={roleSheet.isOpen}
        onClose={roleSheet.close}
        title={t(`switchTo.${otherRole}`)}
        message={t('switchTo.message')}
        confirmLabel={t('switchTo.confirm')}
        onConfirm={switchRole}
      />
    </>
  );
}
