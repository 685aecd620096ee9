import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { useCurrentUser } from '@/queries/use-current-user';
import { useListing } from '@/queries/use-listing';
import { hasErrorCode } from '@/utils/api-error';
import { navigateBack } from '@/utils/navigate-back';

import { ListingDetails } from './listing-details';
import { ListingSkeleton } from './listing-skeleton';

/** A truncated link fails validation, which means the same to the reader as a removed listing. */
const MISSING_LISTING_CODES = [
  'listing_not_found',
  'not_found',
  'validation_failed',
  'malformed_request',
] as const;

export function ListingScreen() {
  const { t } = useTranslation('listing');
  const user = useCurrentUser();
  const parameters = useLocalSearchParams<{ id: string; campusId?: string }>();
  const campusId = parameters.campusId ?? user.campusId;
  const listingQuery = useListing(parameters.id, campusId);

  // This precedes the cached data, which is outdated once the listing is removed or its host is blocked.
  if (MISSING_LISTING_CODES.some((code) => hasErrorCode(listingQuery.error, code))) {
    return (
      <StackScreen>
        <EmptyState
          illustration="empty-search"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: navigateBack }}
        />
      </StackScreen>
    );
  }
  if (listingQuery.data)
    return <ListingDetails listing={listingQuery.data} campusId={campusId} query={listingQuery} />;

  return (
    <StackScreen>
      {listingQuery.isPending ? (
        <ListingSkeleton />
      ) : (
        <ErrorState
          title={t('loadFailed')}
          error={listingQuery.error}
          onRetry={listingQuery.refetch}
        />
      )}
    </StackScreen>
  );
}
