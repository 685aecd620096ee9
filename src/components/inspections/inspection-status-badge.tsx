import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { Inspection, InspectionStatus } from '@/api/generated';
import { Badge, type BadgeTone } from '@/components/ui/badge';
import type { IconComponent } from '@/components/ui/icon';
import { useCurrentUser } from '@/queries/use-current-user';

const STATUS_APPEARANCES: Record<InspectionStatus, { tone: BadgeTone; icon: IconComponent }> = {
  requested: { tone: 'warning', icon: Clock },
  accepted: { tone: 'info', icon: Clock },
  confirmed: { tone: 'success', icon: Check },
  completed: { tone: 'neutral', icon: CheckCheck },
  declined: { tone: 'neutral', icon: X },
  cancelled: { tone: 'neutral', icon: X },
};

export function InspectionStatusBadge({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation('inspections');
  const { status, host } = inspection;
  const isHost = useCurrentUser().id === host.id;
  const label =
    isHost && (status === 'requested' || status === 'accepted')
      ? t(`hostStatus.${status}`)
      : t(`status.${status}`);

  return <Badge label={label} {...STATUS_APPEARANCES[status]} />;
}
