import type { ImageSource } from 'expo-image';
import House from 'lucide-react-native/icons/house';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { CoverImage } from './cover-image';
import { Icon } from './icon';

type ThumbnailProps = { source?: ImageSource | null; size?: number; style?: StyleProp<ViewStyle> };

/** A decorative square photo over a placeholder icon. */
export function Thumbnail({ source, size = 52, style }: ThumbnailProps) {
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }, style]}>
      <Icon icon={House} color="gray500" />
      {source && <CoverImage source={source} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.gray100,
    overflow: 'hidden',
  },
});
