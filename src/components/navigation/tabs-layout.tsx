import { Tabs } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components/ui/icon';
import { TabBar } from '@/components/ui/tab-bar';
import { ROLE_TABS, type TabName } from '@/constants/role-tabs';
import { useCurrentUser } from '@/queries/use-current-user';
import { useActionableInspectionCount } from '@/queries/use-inspections';
import { useUnreadMessageCount } from '@/queries/use-threads';

const TABS: { name: TabName; TabIcon: IconComponent }[] = [
  { name: 'queue', TabIcon: ShieldCheck },
  { name: 'dashboard', TabIcon: LayoutDashboard },
  { name: 'search', TabIcon: Search },
  { name: 'roommates', TabIcon: Users },
  { name: 'chats', TabIcon: MessageCircle },
  { name: 'inspections', TabIcon: CalendarCheck },
  { name: 'profile', TabIcon: CircleUserRound },
];

export function TabsLayout() {
  const { t } = useTranslation(['common', 'inspections']);
  const { role } = useCurrentUser();
  const unreadCount = useUnreadMessageCount();
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount,
    tabBarAccessibilityLabel: t('tabUnreadLabel', { tab: t('tabs.chats'), count: unreadCount }),
  };
  // This also keeps the stored inspections current, so that a cancelled one loses its address on any tab.
  const inspectionCount = useActionableInspectionCount();
  const inspectionOptions = inspectionCount > 0 && {
    tabBarBadge: inspectionCount,
    tabBarAccessibilityLabel: t('inspections:tabLabel', { total: inspectionCount }),
  };

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, TabIcon }) => (
        <Tabs.Protected key={name} guard={ROLE_TABS[role].includes(name)}>
          <Tabs.Screen
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarIcon: ({ color, size }) => <TabIcon aria-hidden color={color} size={size} />,
              ...(name === 'chats' && unreadOptions),
              ...(name === 'inspections' && inspectionOptions),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
