import { StyleSheet, View } from 'react-native';

import type { Thread } from '@/api/generated';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Thumbnail } from '@/components/ui/thumbnail';
import { colors } from '@/constants/theme';
import { getThumbnailSource } from '@/utils/media-source';

type ThreadAvatarProps = { thread: Thread; size: number; isListingShown?: boolean };

export function ThreadAvatar({ thread, size, isListingShown = false }: ThreadAvatarProps) {
  const [firstMember, secondMember] = thread.otherMembers;
  const photoKey = thread.listing?.photoKey;

  if (isListingShown && thread.type === 'listing') {
    return (
      <View style={{ width: size, height: size }}>
        <Thumbnail source={getThumbnailSource(photoKey)} size={size - 4} />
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
