import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';

import type { CommuteLeg } from '@/api/generated';
import type { IconComponent } from '@/components/ui/icon';

export const MODE_ICONS: Record<CommuteLeg['mode'], IconComponent> = {
  walk: Footprints,
  bus: BusFront,
  train: TrainFront,
  metro: TrainFrontTunnel,
  tram: TramFront,
  ferry: Ship,
};

/** Returns the icon of the longest ride, or that of walking when there is no ride. */
export function getMainModeIcon(legs: CommuteLeg[]): IconComponent {
  const rides = legs
    .filter((leg) => leg.mode !== 'walk')
    .sort((first, second) => second.minutes - first.minutes);
  return MODE_ICONS[rides[0]?.mode ?? 'walk'];
}
