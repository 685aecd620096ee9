import type { ImageSource } from 'expo-image';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { avatarColors, radii } from '@/constants/theme';
import { getInitials } from '@/utils/initials';

import { CoverImage } from './cover-image';
import { Icon } from './icon';
import { Text } from './text';

type AvatarProps = {
  name: string;
  source?: ImageSource | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

function selectAvatarColors(name: string) {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

/** The initials stay visible until the photo loads, and when it fails. */
export function Avatar({ name, source, size = 48, style }: AvatarProps) {
  const { background, foreground } = selectAvatarColors(name);
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }, style]}
    >
      {initials ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color: foreground, fontSize: Math.max(10, size * 0.35), lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} size={size / 2} color="gray700" />
      )}
      {source && <CoverImage source={source} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
