import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { Thread } from '@/api/generated';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { TextLink } from '@/components/ui/text-link';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/queries/use-current-user';
import { useMessages, useReadMark } from '@/queries/use-messages';
import { useOutboxEntries } from '@/queries/use-outbox';

import { createMessageListItems, type MessageListItem } from './message-list-items';
import { MessageListSkeleton } from './message-list-skeleton';
import { MessageRow } from './message-row';
import type { OpenThreadSheet } from './use-thread-sheets';

const CHAT_POSITIONING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

type MessageListProps = { thread: Thread; onOpenSheet: OpenThreadSheet };

export function MessageList({ thread, onOpenSheet }: MessageListProps) {
  const { t } = useTranslation('chat');
  const { id: userId } = useCurrentUser();
  const { data: messages, ...query } = useMessages(thread.id);
  const entries = useOutboxEntries(thread.id);
  const listRef = useRef<FlashListRef<MessageListItem>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const items = useMemo(
    () => createMessageListItems(messages ?? [], entries, query.hasNextPage),
    [entries, messages, query.hasNextPage],
  );
  useReadMark(thread.id, messages?.filter(({ senderId }) => senderId !== userId).at(-1)?.sequence);

  const newestEntryId = entries.at(-1)?.id;
  useEffect(() => {
    if (newestEntryId) listRef.current?.scrollToEnd({ animated: false });
  }, [newestEntryId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    setIsFarFromEnd(contentSize.height - contentOffset.y > layoutMeasurement.height * 2);
  }

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const safetyTip = <Notice tone="info" icon={ShieldCheck} message={t('thread.safetyTip')} />;

  function renderHeader() {
    if (!query.hasNextPage) return safetyTip;
    if (query.isFetching) return <Spinner style={styles.paging} />;
    return (
      <TextLink label={t('thread.loadOlder')} onPress={loadOlderMessages} style={styles.paging} />
    );
  }

  if (items.length === 0) {
    if (query.isPending) return <MessageListSkeleton />;
    if (!messages) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        illustration="empty-chat"
        title={t('thread.startTitle')}
        message={t('thread.startMessage')}
      >
        {safetyTip}
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={(item) => item.content.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            userId={userId}
            isGroup={thread.type === 'group'}
            onOpenSheet={onOpenSheet}
          />
        )}
        ListHeaderComponent={<View style={styles.header}>{renderHeader()}</View>}
        maintainVisibleContentPosition={CHAT_POSITIONING}
        onStartReached={query.isFetchNextPageError ? undefined : loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isFarFromEnd && (
        <IconButton
          icon={ArrowDown}
          label={t('thread.scrollToLatest')}
          variant="white"
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          style={styles.scrollButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  paging: { alignSelf: 'center', minHeight: sizes.touchTarget },
  scrollButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
