import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';

import { Icon } from './icon';

type VerifiedMarkProps = {
  /** The accessible name. Omit it when adjacent text says the same. */
  label?: string;
  size?: number;
};

export function VerifiedMark({ label, size = 18 }: VerifiedMarkProps) {
  return (
    <View accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label}>
      <Icon icon={BadgeCheck} size={size} color="lime800" fill="lime300" />
    </View>
  );
}
