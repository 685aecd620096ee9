import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Roommate } from '@/api/generated';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { FilterButton } from '@/components/ui/filter-button';
import { PagedList } from '@/components/ui/paged-list';
import { PanelScreen } from '@/components/ui/panel-screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useGroups, useInvitations } from '@/queries/use-groups';
import { useRoommates } from '@/queries/use-roommates';

import { ProfilePrompt } from './profile-prompt';
import { RoommateCard } from './roommate-card';
import { RoommateCardSkeleton } from './roommate-card-skeleton';
import { RoommateFilterSheet } from './roommate-filter-sheet';
import { EMPTY_FILTERS, countActiveFilters, toRoommateQuery } from './roommate-filters';
import { GroupsSection } from './groups-section';

type ListPlaceholderProps = { query: ReturnType<typeof useRoommates>; onResetFilters?: () => void };

function ListPlaceholder({ query, onResetFilters }: ListPlaceholderProps) {
  const { t } = useTranslation(['roommates', 'search']);

  if (query.isPending) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <RoommateCardSkeleton />
        <RoommateCardSkeleton />
      </SkeletonGroup>
    );
  }
  if (query.isLoadingError)
    return <ErrorState layout="compact" error={query.error} onRetry={query.refetch} />;

  const content = onResetFilters
    ? {
        title: t('browse.noMatchTitle'),
        message: t('browse.noMatchMessage'),
        action: { label: t('search:empty.reset'), onPress: onResetFilters },
      }
    : { title: t('browse.emptyTitle'), message: t('browse.emptyMessage') };
  return <EmptyState layout="inline" illustration="empty-roommates" {...content} />;
}

function renderRoommate({ item }: { item: Roommate }) {
  return <RoommateCard roommate={item} />;
}

export function RoommatesScreen() {
  const { t } = useTranslation(['roommates', 'common']);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const filterSheet = useDisclosure();
  const roommatesQuery = useRoommates(toRoommateQuery(filters));
  const { refetch: refetchGroups } = useGroups();
  const { refetch: refetchInvitations } = useInvitations();
  const activeCount = countActiveFilters(filters);

  function refetchAll() {
    void refetchGroups();
    void refetchInvitations();
    return roommatesQuery.refetch();
  }

  return (
    <PanelScreen
      title={t('common:tabs.roommates')}
      navigation="none"
      actions={<FilterButton activeCount={activeCount} isOnDark onPress={filterSheet.open} />}
    >
      <PagedList
        query={{ ...roommatesQuery, refetch: refetchAll }}
        data={roommatesQuery.data ?? []}
        keyExtractor={(roommate) => roommate.user.id}
        renderItem={renderRoommate}
        ListHeaderComponent={
          <Column gap="gutter" style={styles.header}>
            <ProfilePrompt />
            <GroupsSection />
            <SectionHeading
              title={t('browse.title')}
              action={
                <TextLink
                  label={t('browse.ownProfile')}
                  icon={Pencil}
                  isInline
                  onPress={() => router.push('/roommate-profile')}
                />
              }
            />
          </Column>
        }
        ListEmptyComponent={
          <ListPlaceholder
            query={roommatesQuery}
            onResetFilters={activeCount > 0 ? () => setFilters(EMPTY_FILTERS) : undefined}
          />
        }
      />
      <RoommateFilterSheet
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        filters={filters}
        onApply={setFilters}
      />
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  skeleton: { gap: spacing.lg },
});
