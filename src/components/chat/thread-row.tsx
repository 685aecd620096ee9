import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Thread } from '@/api/generated';
import { CountBadge } from '@/components/ui/count-badge';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useOutboxEntries } from '@/queries/use-outbox';

import { ThreadAvatar } from './thread-avatar';
import {
  formatThreadTime,
  getListingLabel,
  getPreviewText,
  getThreadRoleLabel,
  getThreadTitle,
} from './thread-labels';

export const THREAD_AVATAR_SIZE = 56;

type ThreadRowProps = { thread: Thread; userId: string };

export const ThreadRow = memo(function ThreadRow({ thread, userId }: ThreadRowProps) {
  const { t } = useTranslation('chat');
  const hasFailedMessage = useOutboxEntries(thread.id).some((entry) => entry.failure);
  const isFlagged = Boolean(thread.lastMessage?.scamFlags.length);
  const isUnread = thread.unreadCount > 0;

  const title = getThreadTitle(thread);
  const time = formatThreadTime(thread.lastMessageAt);
  const context =
    thread.type === 'listing' ? getListingLabel(thread.listing) : getThreadRoleLabel(thread);
  const warning = isFlagged ? t('list.possibleScam') : hasFailedMessage && t('list.notSent');
  const preview = warning || getPreviewText(thread, userId);
  const unreadLabel = isUnread && t('list.unreadCount', { number: thread.unreadCount });

  return (
    <Touchable
      aria-label={[title, context, unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={() => router.push(`/threads/${thread.id}`)}
      style={styles.row}
    >
      <ThreadAvatar thread={thread} size={THREAD_AVATAR_SIZE} isListingShown />
      <Column isFlexible>
        <Row gap="sm">
          <Text variant="bodyLarge" weight="bold" numberOfLines={1} style={styles.flexible}>
            {title}
          </Text>
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'lime700' : 'gray600'}
          >
            {time}
          </Text>
        </Row>
        <Text variant="caption" color="gray600" numberOfLines={1}>
          {context}
        </Text>
        <Row gap="sm" style={styles.previewRow}>
          {warning ? (
            <IconText
              icon={isFlagged ? TriangleAlert : RotateCw}
              color="red700"
              weight="medium"
              numberOfLines={1}
              style={styles.flexible}
            >
              {warning}
            </IconText>
          ) : (
            <Text
              weight={isUnread ? 'bold' : 'regular'}
              color={isUnread ? 'gray900' : 'gray600'}
              numberOfLines={1}
              style={styles.flexible}
            >
              {preview}
            </Text>
          )}
          <CountBadge count={thread.unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  flexible: { flex: 1 },
  previewRow: { marginTop: spacing.xxs },
});
