import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { PublicUser } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { MemberName } from './member-name';

type MemberRowProps = { user: PublicUser; detail?: string; hasChevron?: boolean };

/** Opens the user's profile. */
export function MemberRow({ user, detail, hasChevron = false }: MemberRowProps) {
  return (
    <Touchable role="link" onPress={() => router.push(`/members/${user.id}`)}>
      <Row gap="md">
        <MemberAvatar member={user} size={48} />
        <Column isFlexible>
          <MemberName user={user} />
          {detail ? <Text color="gray600">{detail}</Text> : null}
        </Column>
        {hasChevron && <Icon icon={ChevronRight} />}
      </Row>
    </Touchable>
  );
}
