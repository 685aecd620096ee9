import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListingCard } from '@/components/listing/listing-card';
import { ListingCardSkeleton } from '@/components/listing/listing-card-skeleton';
import { SearchAlertButton } from '@/components/saved/search-alert-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PagedList } from '@/components/ui/paged-list';
import { colors, radii, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useListingSearch } from '@/queries/use-listing-search';
import { getActiveFilterNames, toSearchParameters } from '@/utils/search-filters';

import { NoResults } from './no-results';
import { ResultsToolbar } from './results-toolbar';
import { SearchError } from './search-error';
import type { SearchProps } from './search-props';
import { useSearchSort } from './use-search-sort';
import type { SearchView } from './view-toggle';

type SearchListProps = SearchProps & { onViewChange: (view: SearchView) => void };

export function SearchList({ onViewChange, ...searchProps }: SearchListProps) {
  const { t } = useTranslation('search');
  const { criteria, campus } = searchProps;
  const { sort, sortLabel, sortParameters, sortOptions, selectSort } = useSearchSort(
    criteria.campusId,
  );
  const parameters = { ...toSearchParameters(criteria), ...sortParameters };
  const searchQuery = useListingSearch(parameters);
  const sortSheet = useDisclosure();

  const toolbar = (
    <ResultsToolbar
      totalCount={searchQuery.data?.totalCount}
      sortLabel={sortLabel}
      onOpenSort={sortSheet.open}
      onViewChange={onViewChange}
    />
  );

  function renderResults() {
    if (searchQuery.isPending) {
      return (
        <View style={styles.loading}>
          {toolbar}
          <ListingCardSkeleton />
        </View>
      );
    }
    if (searchQuery.isLoadingError)
      return <SearchError error={searchQuery.error} onRetry={searchQuery.refetch} />;
    if (searchQuery.data.listings.length === 0)
      return <NoResults {...searchProps} onRefresh={searchQuery.refetch} />;

    return (
      <PagedList
        // A different search starts at the top, even when its results are cached.
        key={JSON.stringify(parameters)}
        testID="search-results"
        query={searchQuery}
        data={searchQuery.data.listings}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => <ListingCard listing={item} campus={campus} />}
        ListHeaderComponent={
          <>
            {toolbar}
            {getActiveFilterNames(criteria).length > 0 && (
              <View style={styles.alert}>
                <SearchAlertButton criteria={criteria} />
              </View>
            )}
          </>
        }
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <>
      {renderResults()}
      <OptionSheet
        isOpen={sortSheet.isOpen}
        onClose={sortSheet.close}
        title={t('sort.title')}
        options={sortOptions}
        value={sort}
        onSelect={(selectedSort) => void selectSort(selectedSort)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  alert: {
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.lime50,
    alignItems: 'center',
  },
  loading: { flex: 1, paddingHorizontal: spacing.gutter },
  list: { paddingTop: 0, paddingBottom: spacing.xl },
});
