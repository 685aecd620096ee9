import Heart from 'lucide-react-native/icons/heart';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { PanelScreen } from '@/components/ui/panel-screen';

import { TopicList } from './topic-list';

const TOPICS = [
  { name: 'contact', icon: Smartphone },
  { name: 'id', icon: IdCard },
  { name: 'messages', icon: MessageCircle },
  { name: 'location', icon: MapPin },
  { name: 'activity', icon: Heart },
  { name: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('account');

  return (
    <PanelScreen title={t('privacy.title')} navigation="back">
      <TopicList
        topics={TOPICS.map(({ name, icon }) => ({
          icon,
          title: t(`privacy.${name}.title`),
          text: t(`privacy.${name}.text`),
        }))}
      />
    </PanelScreen>
  );
}
