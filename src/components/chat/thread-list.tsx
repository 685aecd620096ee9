import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { ErrorState } from '@/components/ui/error-state';
import { PagedList } from '@/components/ui/paged-list';
import { SkeletonList } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import type { ThreadFilter } from '@/queries/keys/threads';
import { useCurrentUser } from '@/queries/use-current-user';
import { useThreads } from '@/queries/use-threads';

import { THREAD_AVATAR_SIZE, ThreadRow } from './thread-row';

type ThreadListProps = { filter: ThreadFilter; emptyState: ReactElement };

function ThreadSeparator() {
  return <Divider style={styles.separator} />;
}

export function ThreadList({ filter, emptyState }: ThreadListProps) {
  const user = useCurrentUser();
  const threadsQuery = useThreads(filter);

  if (threadsQuery.isPending) return <SkeletonList />;
  if (!threadsQuery.data) {
    return <ErrorState error={threadsQuery.error} onRetry={threadsQuery.refetch} />;
  }
  if (threadsQuery.data.length === 0) return emptyState;
  return (
    <PagedList
      query={threadsQuery}
      data={threadsQuery.data}
      keyExtractor={(thread) => thread.id}
      renderItem={({ item }) => <ThreadRow thread={item} userId={user.id} />}
      ItemSeparatorComponent={ThreadSeparator}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  separator: { marginLeft: THREAD_AVATAR_SIZE + spacing.lg },
});
