import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { MenuCard, MenuRow } from '@/components/ui/menu';
import { PanelScreen } from '@/components/ui/panel-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useCurrentUser } from '@/queries/use-current-user';
import { formatPhone } from '@/utils/phone';

import { PreferencesMenu } from './preferences-menu';
import { ProfileHeader } from './profile-header';
import { SessionMenu } from './session-menu';

const ID_STATUS_TONES = {
  none: 'info',
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
} as const;

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'bond', 'chat', 'roommates', 'saved']);
  const user = useCurrentUser();

  return (
    <PanelScreen titleContent={<ProfileHeader user={user} />}>
      <ScrollBody>
        <MenuCard title={t('menu.account')}>
          <MenuRow
            icon={UserPen}
            label={t('edit.title')}
            onPress={() => router.push('/settings/profile')}
          />
          <MenuRow
            icon={BadgeCheck}
            label={t('menu.verification')}
            trailing={
              <Badge label={t(`idStatus.${user.idStatus}`)} tone={ID_STATUS_TONES[user.idStatus]} />
            }
            onPress={() => router.push('/verification')}
          />
          <MenuRow
            icon={Smartphone}
            label={t('menu.phone')}
            description={formatPhone(user.phone)}
            onPress={() => router.push('/settings/phone')}
          />
          {user.role === 'student' && (
            <MenuRow
              icon={Users}
              label={t('roommates:editor.title')}
              onPress={() => router.push('/roommate-profile')}
            />
          )}
          {user.role === 'student' && (
            <MenuRow icon={Heart} label={t('saved:title')} onPress={() => router.push('/saved')} />
          )}
        </MenuCard>
        <PreferencesMenu user={user} />
        <MenuCard title={t('menu.safety')}>
          <MenuRow
            icon={ShieldCheck}
            label={t('safety.title')}
            onPress={() => router.push('/settings/safety')}
          />
          <MenuRow icon={Landmark} label={t('bond:title')} onPress={() => router.push('/bond')} />
          <MenuRow
            icon={Ban}
            label={t('chat:block.listTitle')}
            onPress={() => router.push('/settings/blocked')}
          />
          <MenuRow
            icon={LockKeyhole}
            label={t('privacy.title')}
            onPress={() => router.push('/settings/privacy')}
          />
        </MenuCard>
        <SessionMenu />
      </ScrollBody>
    </PanelScreen>
  );
}
