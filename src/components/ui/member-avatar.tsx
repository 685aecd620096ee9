import type { StyleProp, ViewStyle } from 'react-native';

import type { PublicUser } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { getThumbnailSource } from '@/utils/media-source';

type MemberAvatarProps = {
  /** Absent for a deleted account. */
  member?: Pick<PublicUser, 'displayName' | 'photoKey'>;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export function MemberAvatar({ member, ...props }: MemberAvatarProps) {
  return (
    <Avatar
      name={member?.displayName ?? ''}
      source={getThumbnailSource(member?.photoKey)}
      {...props}
    />
  );
}
