import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { ListingStatus } from '@/api/generated';
import { Notice } from '@/components/ui/notice';

export function AvailabilityNotice({
  status,
  isOwner,
}: {
  status: ListingStatus;
  isOwner: boolean;
}) {
  const { t } = useTranslation('listing');

  if (isOwner) {
    return (
      <Notice
        tone="info"
        icon={status === 'live' ? Eye : EyeOff}
        title={t('owner.title')}
        message={t(`owner.${status}`)}
      />
    );
  }
  if (status === 'live') return null;
  return (
    <Notice
      tone="warning"
      icon={Info}
      title={t(status === 'filled' ? 'closed.takenTitle' : 'closed.unavailableTitle')}
      message={t('closed.message')}
    />
  );
}
