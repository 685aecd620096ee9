import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PagedList } from '@/components/ui/paged-list';
import { SkeletonList } from '@/components/ui/skeleton';
import { useSavedSearches } from '@/queries/use-saved-searches';

import { SavedSearchCard } from './saved-search-card';

export function SavedSearchList() {
  const { t } = useTranslation('saved');
  const searchesQuery = useSavedSearches();

  if (searchesQuery.isPending) return <SkeletonList variant="card" />;
  if (searchesQuery.isLoadingError)
    return <ErrorState error={searchesQuery.error} onRetry={searchesQuery.refetch} />;
  if (searchesQuery.data.length === 0) {
    return (
      <EmptyState
        illustration="empty-notifications"
        title={t('alerts.emptyTitle')}
        message={t('alerts.emptyMessage')}
        action={{ label: t('findRooms'), onPress: () => router.dismissTo('/search') }}
      />
    );
  }

  return (
    <PagedList
      query={searchesQuery}
      data={searchesQuery.data}
      keyExtractor={(search) => search.id}
      renderItem={({ item }) => <SavedSearchCard key={item.id} search={item} />}
    />
  );
}
