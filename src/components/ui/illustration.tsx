import { View } from 'react-native';

import AccountSuspended from '@/assets/illustrations/account-suspended.svg';
import EmptyChat from '@/assets/illustrations/empty-chat.svg';
import EmptyInspections from '@/assets/illustrations/empty-inspections.svg';
import EmptyListings from '@/assets/illustrations/empty-listings.svg';
import EmptyNotifications from '@/assets/illustrations/empty-notifications.svg';
import EmptyRoommates from '@/assets/illustrations/empty-roommates.svg';
import EmptySearch from '@/assets/illustrations/empty-search.svg';
import IdentityCheck from '@/assets/illustrations/identity-check.svg';
import Offline from '@/assets/illustrations/offline.svg';
import ReceiptCheck from '@/assets/illustrations/receipt-check.svg';
import ServerError from '@/assets/illustrations/server-error.svg';
import SmsCode from '@/assets/illustrations/sms-code.svg';
import Success from '@/assets/illustrations/success.svg';

export const ILLUSTRATIONS = {
  'account-suspended': AccountSuspended,
  'empty-chat': EmptyChat,
  'empty-inspections': EmptyInspections,
  'empty-listings': EmptyListings,
  'empty-notifications': EmptyNotifications,
  'empty-roommates': EmptyRoommates,
  'empty-search': EmptySearch,
  'identity-check': IdentityCheck,
  offline: Offline,
  'receipt-check': ReceiptCheck,
  'server-error': ServerError,
  'sms-code': SmsCode,
  success: Success,
};

const ASPECT_RATIO = 240 / 200;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export function Illustration({ name, width = 240 }: { name: IllustrationName; width?: number }) {
  const Drawing = ILLUSTRATIONS[name];

  return (
    <View aria-hidden>
      <Drawing width={width} height={width / ASPECT_RATIO} />
    </View>
  );
}
