import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Thread } from '@/api/generated';
import { useThreadSheets } from '@/components/chat/use-thread-sheets';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { PanelScreen } from '@/components/ui/panel-screen';
import { colors, spacing } from '@/constants/theme';
import { useThread } from '@/queries/use-threads';
import { hasErrorCode } from '@/utils/api-error';

import { Composer } from './composer';
import { ListingSummary } from './listing-summary';
import { MessageList } from './message-list';
import { MessageListSkeleton } from './message-list-skeleton';
import { ThreadSheets } from './thread-sheets';
import { ThreadTitle } from './thread-title';

function ThreadContent({ thread }: { thread: Thread }) {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const sheets = useThreadSheets();
  const hasMenu = thread.type === 'group' || thread.otherMembers.length > 0;

  return (
    // The keyboard covers the composer's bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <PanelScreen
        navigation="back"
        titleContent={<ThreadTitle thread={thread} />}
        actions={
          hasMenu && (
            <IconButton
              icon={Ellipsis}
              label={t('thread.menu')}
              variant="translucent"
              onPress={() => sheets.openSheet({ name: 'menu' })}
            />
          )
        }
      >
        {thread.type === 'listing' && (
          <ListingSummary listing={thread.listing} style={styles.listingSummary} />
        )}
        <View style={styles.messages}>
          <MessageList thread={thread} onOpenSheet={sheets.openSheet} />
        </View>
        <Composer thread={thread} />
      </PanelScreen>
      <ThreadSheets thread={thread} sheets={sheets} />
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen() {
  const { t } = useTranslation('chat');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: thread, error, isPending, refetch } = useThread(id);
  const isMissing = hasErrorCode(error, 'thread_not_found');

  function renderPlaceholder() {
    if (isPending) return <MessageListSkeleton />;
    if (!isMissing) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        illustration="empty-chat"
        title={t('thread.missingTitle')}
        message={t('thread.missingMessage')}
        action={{ label: t('thread.backToChats'), onPress: () => router.dismissTo('/chats') }}
      />
    );
  }

  if (thread && !isMissing) return <ThreadContent key={thread.id} thread={thread} />;
  return <PanelScreen navigation="back">{renderPlaceholder()}</PanelScreen>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  listingSummary: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.gray200,
  },
  messages: { flex: 1, backgroundColor: colors.gray50 },
});
