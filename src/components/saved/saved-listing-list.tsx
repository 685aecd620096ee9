import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Footer } from '@/components/ui/footer';
import { PagedList } from '@/components/ui/paged-list';
import { SkeletonList } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import { useCampus } from '@/queries/use-campuses';
import { useSavedListings } from '@/queries/use-saved-listings';
import { showSnackbar } from '@/stores/snackbar-store';

import { MAX_COMPARED_COUNT } from './comparison-rows';
import { SavedListingCard } from './saved-listing-card';

export function SavedListingList() {
  const { t } = useTranslation('saved');
  const { campusId } = useSearchCriteria().criteria;
  const campus = useCampus(campusId);
  const listingsQuery = useSavedListings(campusId);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  if (listingsQuery.isPending) return <SkeletonList variant="card" />;
  if (listingsQuery.isLoadingError)
    return <ErrorState error={listingsQuery.error} onRetry={listingsQuery.refetch} />;

  const listings = listingsQuery.data;
  if (listings.length === 0) {
    return (
      <EmptyState
        illustration="empty-search"
        title={t('rooms.emptyTitle')}
        message={t('rooms.emptyMessage')}
        action={{ label: t('findRooms'), onPress: () => router.dismissTo('/search') }}
      />
    );
  }

  // A checked room can be unsaved afterwards.
  const comparedIds = checkedIds.filter((id) => listings.some((listing) => listing.id === id));

  function setCompared(listingId: string, isCompared: boolean) {
    if (!isCompared) setCheckedIds(comparedIds.filter((id) => id !== listingId));
    else if (comparedIds.length < MAX_COMPARED_COUNT) setCheckedIds([...comparedIds, listingId]);
    else showSnackbar(t('compare.limit'));
  }

  function openComparison() {
    router.push({ pathname: '/saved/compare', params: { ids: comparedIds.join(',') } });
  }

  return (
    <>
      <PagedList
        query={listingsQuery}
        data={listings}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => (
          <SavedListingCard
            listing={item}
            campus={campus}
            isCompared={comparedIds.includes(item.id)}
            onComparedChange={(isCompared) => setCompared(item.id, isCompared)}
          />
        )}
      />
      <Footer isRaised>
        {comparedIds.length < 2 ? (
          <Text color="gray600" align="center">
            {t('compare.hint')}
          </Text>
        ) : (
          <Button
            icon={Columns3}
            label={t('compare.open', { roomCount: comparedIds.length })}
            onPress={openComparison}
          />
        )}
      </Footer>
    </>
  );
}
