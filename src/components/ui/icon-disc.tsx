import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type ColorName } from '@/constants/theme';

import { Icon, type IconComponent } from './icon';

type IconDiscProps = {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  background?: ColorName;
};

export function IconDisc({
  icon,
  size = sizes.touchTarget,
  color,
  background = 'gray100',
}: IconDiscProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
