import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { PanelScreen } from '@/components/ui/panel-screen';

import { TopicList } from './topic-list';

const TOPICS = [
  { name: 'inspect', icon: Eye },
  { name: 'chat', icon: MessageCircle },
  { name: 'payment', icon: CreditCard },
  { name: 'pressure', icon: Timer },
  { name: 'visit', icon: Users },
  { name: 'help', icon: LifeBuoy },
] as const;

export function SafetyTipsScreen() {
  const { t } = useTranslation('account');

  return (
    <PanelScreen title={t('safety.title')} navigation="back">
      <TopicList
        topics={TOPICS.map(({ name, icon }) => ({
          icon,
          title: t(`safety.${name}.title`),
          text: t(`safety.${name}.text`),
        }))}
      />
    </PanelScreen>
  );
}
