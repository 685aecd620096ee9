import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PublicUser, Thread } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { Thumbnail } from '@/components/ui/thumbnail';
import { colors } from '@/constants/theme';
import { getMediaSource } from '@/utils/media-source';

type MemberAvatarProps = { member?: PublicUser; size: number; style?: StyleProp<ViewStyle> };

export function MemberAvatar({ member, ...props }: MemberAvatarProps) {
  const source = member?.photoKey ? getMediaSource(member.photoKey, 'card') : null;
  return <Avatar name={member?.displayName ?? ''} source={source} {...props} />;
}

type ThreadAvatarProps = { thread: Thread; size: number; isListingShown?: boolean };

export function ThreadAvatar({ thread, size, isListingShown = false }: ThreadAvatarProps) {
  const [firstMember, secondMember] = thread.otherMembers;
  const photoKey = thread.listing?.photoKey;

  if (isListingShown && thread.type === 'listing') {
    return (
      <View style={{ width: size, height: size }}>
        <Thumbnail source={photoKey ? getMediaSource(photoKey, 'card') : null} size={size - 4} />
        <MemberAvatar member={firstMember} size={size * 0.54} style={styles.overlay} />
      </View>
    );
  }
  if (!secondMember) return <MemberAvatar member={firstMember} size={size} />;
  return (
    <View style={{ width: size, height: size }}>
      <MemberAvatar member={firstMember} size={size * 0.66} />
      <MemberAvatar member={secondMember} size={size * 0.7} style={styles.overlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
