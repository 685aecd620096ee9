import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

import { IncomingMessage } from './incoming-message';
import { getMessageTime, isStoredMessage, type MessageListItem } from './message-list-items';
import { SentMessage, UnsentMessage } from './outgoing-message';
import { formatDayLabel } from './thread-labels';
import type { OpenThreadSheet } from './use-thread-sheets';

type MessageRowProps = MessageListItem & {
  userId: string;
  isGroup: boolean;
  onOpenSheet: OpenThreadSheet;
};

export const MessageRow = memo(function MessageRow({
  content,
  isFirstOfDay,
  isFirstOfSender,
  userId,
  isGroup,
  onOpenSheet,
}: MessageRowProps) {
  // The day label depends on the language.
  useTranslation('chat');

  function renderContent() {
    if (!isStoredMessage(content))
      return <UnsentMessage entry={content} onOpenSheet={onOpenSheet} />;
    if (content.senderId === userId)
      return <SentMessage message={content} onOpenSheet={onOpenSheet} />;
    return (
      <IncomingMessage
        message={content}
        isSenderShown={isGroup && isFirstOfSender}
        onOpenSheet={onOpenSheet}
      />
    );
  }

  return (
    <View testID="message-row" style={styles.row}>
      {isFirstOfDay && (
        <Text
          role="heading"
          variant="caption"
          weight="bold"
          color="gray600"
          align="center"
          style={styles.dayLabel}
        >
          {formatDayLabel(getMessageTime(content))}
        </Text>
      )}
      {renderContent()}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  dayLabel: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
