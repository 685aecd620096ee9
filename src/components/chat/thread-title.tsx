import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Thread } from '@/api/generated';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';

import { ThreadAvatar } from './thread-avatar';
import { getThreadRoleLabel, getThreadTitle } from './thread-labels';

export function ThreadTitle({ thread }: { thread: Thread }) {
  const { t } = useTranslation('chat');

  const content = (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      <ThreadAvatar thread={thread} size={40} />
      <Column isFlexible>
        <Text
          role="heading"
          variant="bodyLarge"
          weight="bold"
          color="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {getThreadTitle(thread)}
        </Text>
        <Text variant="caption" color="gray300" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {getThreadRoleLabel(thread)}
        </Text>
      </Column>
    </Row>
  );

  const [member] = thread.otherMembers;
  const isGroup = thread.type === 'group';
  const path = isGroup ? `/groups/${thread.id}` : member && `/members/${member.id}`;

  if (!path) return content;
  return (
    <Touchable
      role="link"
      accessibilityHint={t(isGroup ? 'thread.viewTeam' : 'thread.viewProfile')}
      onPress={() => router.push(path)}
    >
      {content}
    </Touchable>
  );
}
