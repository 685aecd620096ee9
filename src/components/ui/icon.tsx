import type { LucideIcon } from 'lucide-react-native';

import { colors, type ColorName } from '@/constants/theme';

export type IconComponent = LucideIcon;

type IconProps = {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
};

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'gray800',
  fill,
  strokeWidth = 2,
}: IconProps) {
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
