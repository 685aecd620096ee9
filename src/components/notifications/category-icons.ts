import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { NotificationCategory } from '@/api/generated';
import type { IconComponent } from '@/components/ui/icon';

export const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  messages: MessageCircle,
  inspections: CalendarCheck,
  roommates: UsersRound,
  savedListings: Heart,
  account: Shield,
};
