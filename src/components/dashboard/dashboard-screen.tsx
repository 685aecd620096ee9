import { useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listDashboardItems } from '@/components/dashboard/dashboard-items';
import { HostListingCard } from '@/components/dashboard/host-listing-card';
import { ListingActionSheets } from '@/components/dashboard/listing-action-sheets';
import { PriorityCard } from '@/components/dashboard/priority-card';
import { UpcomingInspections } from '@/components/dashboard/upcoming-inspections';
import { useDashboardSync } from '@/components/dashboard/use-dashboard-sync';
import { useListingActions } from '@/components/dashboard/use-listing-actions';
import { startNewListing } from '@/components/editor/open-editor';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PagedList } from '@/components/ui/paged-list';
import { PanelScreen } from '@/components/ui/panel-screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonList } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { inspectionKeys } from '@/queries/keys/inspections';
import { useCurrentUser } from '@/queries/use-current-user';
import { useHostListings } from '@/queries/use-host-listings';
import { useHostRequests } from '@/queries/use-inspections';
import { useListingDraftStore } from '@/stores/listing-draft-store';

function getDayPeriod(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function DashboardScreen() {
  const { t } = useTranslation(['dashboard', 'editor']);
  const { displayName } = useCurrentUser();
  const queryClient = useQueryClient();
  const query = useHostListings();
  const requestCount = useHostRequests().length;
  const draftsById = useListingDraftStore((state) => state.draftsById);
  const actions = useListingActions();
  useDashboardSync(query);

  const listings = query.data ?? [];
  const items = listDashboardItems(query.data, draftsById);
  const isEmpty = query.data !== undefined && items.length === 0;
  const newListingAction = { label: t('editor:newTitle'), icon: Plus, onPress: startNewListing };

  function refetchDashboard() {
    void queryClient.invalidateQueries({ queryKey: inspectionKeys.all });
    return query.refetch();
  }

  function renderFooter() {
    if (query.isLoadingError) {
      return (
        <ErrorState
          layout="compact"
          title={t('loadFailed')}
          error={query.error}
          onRetry={query.refetch}
        />
      );
    }
    if (isEmpty) {
      return (
        <EmptyState
          layout="inline"
          illustration="empty-listings"
          title={t('empty.title')}
          message={t('empty.message')}
          action={newListingAction}
        />
      );
    }
    if (listings.every(({ status }) => status === 'draft')) return <View />;
    return (
      <View style={styles.inspections}>
        <UpcomingInspections listings={listings} />
      </View>
    );
  }

  return (
    <PanelScreen
      title={t(`greeting.${getDayPeriod(new Date().getHours())}`, { name: displayName })}
      subtitle={requestCount > 0 ? t('requests', { count: requestCount }) : t('subtitle')}
      actions={<NotificationBell />}
    >
      {query.isPending ? (
        <SkeletonList variant="card" />
      ) : (
        <PagedList
          query={{ ...query, refetch: refetchDashboard }}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <HostListingCard item={item} onOpenMenu={actions.openMenu} />}
          ListHeaderComponent={
            <Column gap="gutter" style={!isEmpty && styles.header}>
              <PriorityCard
                listings={listings}
                requestCount={requestCount}
                onFill={(id) => actions.requestAction(id, 'fill')}
              />
              {!isEmpty && (
                <SectionHeading
                  title={t('listings')}
                  action={<Button {...newListingAction} variant="outline" size="small" />}
                />
              )}
            </Column>
          }
          // The list's own footer shows the next page's progress until the last page has loaded.
          {...(!query.hasNextPage && { ListFooterComponent: renderFooter() })}
        />
      )}
      <ListingActionSheets actions={actions} />
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  inspections: { marginTop: spacing.xl },
});
