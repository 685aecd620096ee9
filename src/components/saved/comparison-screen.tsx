import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import { useCampus } from '@/queries/use-campuses';
import { useListings } from '@/queries/use-listing';

import { MAX_COMPARED_COUNT } from './comparison-rows';
import { ComparisonTable } from './comparison-table';

export function ComparisonScreen() {
  const { t } = useTranslation('saved');
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const { campusId } = useSearchCriteria().criteria;
  const campus = useCampus(campusId);
  const queries = useListings([...new Set(ids.split(','))].slice(0, MAX_COMPARED_COUNT), campusId);

  function renderContent() {
    const failedQueries = queries.filter((query) => query.isLoadingError);
    if (failedQueries[0]) {
      const refetch = () => Promise.all(failedQueries.map((query) => query.refetch()));
      return <ErrorState error={failedQueries[0].error} onRetry={refetch} />;
    }
    const listings = queries.flatMap((query) => query.data ?? []);
    if (listings.length < queries.length) return <SkeletonList variant="card" />;
    return <ComparisonTable listings={listings} campus={campus} />;
  }

  return <StackScreen title={t('compare.title')}>{renderContent()}</StackScreen>;
}
