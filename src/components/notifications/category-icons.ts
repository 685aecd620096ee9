import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shield from 'lucide-react-native/icons/shield';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { Notification, NotificationCategory, NotificationTargetType } from '@/api/generated';
import type { IconComponent } from '@/components/ui/icon';

export const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  messages: MessageCircle,
  inspections: CalendarCheck,
  roommates: UsersRound,
  savedListings: Heart,
  account: Shield,
};

/** The account category spans several subjects, which its targets tell apart. */
const TARGET_ICONS: Partial<Record<NotificationTargetType, IconComponent>> = {
  host_listing: House,
  receipt: ReceiptText,
  verification: IdCard,
};

export function getNotificationIcon({ category, targetType }: Notification): IconComponent {
  // A newer server can send a category that this version of the app does not know.
  return TARGET_ICONS[targetType] ?? CATEGORY_ICONS[category] ?? CATEGORY_ICONS.account;
}
