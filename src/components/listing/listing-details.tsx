import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Listing } from '@/api/generated';
import { ReportLink } from '@/components/report/report-link';
import { Column } from '@/components/ui/stack';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useCurrentUser } from '@/queries/use-current-user';
import type { useListing } from '@/queries/use-listing';

import { AreaSection } from './area-section';
import { AvailabilityNotice } from './availability-notice';
import { CommuteSection } from './commute-section';
import { HostCard } from './host-card';
import { HouseRulesSection } from './house-rules-section';
import { InclusionsSection } from './inclusions-section';
import { ListingDescription } from './listing-description';
import { ListingFooter } from './listing-footer';
import { ListingGallery, useGalleryHeight } from './listing-gallery';
import { ListingHeader } from './listing-header';
import { ListingOverview } from './listing-overview';
import { PaymentWarning } from './payment-warning';
import { useListingText } from './use-listing-text';

const HEADER_HEIGHT = 60;

type ListingDetailsProps = {
  listing: Listing;
  campusId: string | null;
  query: Pick<ReturnType<typeof useListing>, 'refetch' | 'isPlaceholderData'>;
};

export function ListingDetails({ listing, campusId, query }: ListingDetailsProps) {
  const insets = useSafeAreaInsets();
  const isOwner = useCurrentUser().id === listing.host.id;
  const { text, translationState, toggleOriginal } = useListingText(listing);
  const { isRefreshing, refresh } = usePullToRefresh(query.refetch);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const solidHeaderOffset = useGalleryHeight() - sizes.panelOverlap - insets.top - HEADER_HEIGHT;

  return (
    <View style={styles.screen}>
      <ListingHeader listing={listing} title={text.title} isSolid={isHeaderSolid} />
      <ScrollView
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            colors={[colors.lime700]}
            progressViewOffset={insets.top}
          />
        }
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsHeaderSolid(event.nativeEvent.contentOffset.y > solidHeaderOffset)
        }
      >
        <ListingGallery key={listing.photos.join()} photos={listing.photos} video={listing.video} />
        <View style={styles.panel}>
          <AvailabilityNotice status={listing.status} isOwner={isOwner} />
          <ListingOverview listing={listing} title={text.title} />
          <CommuteSection
            commute={listing.commute}
            campusId={campusId}
            isLoading={query.isPlaceholderData}
          />
          <ListingDescription
            listing={listing}
            description={text.description}
            translationState={translationState}
            onToggleOriginal={toggleOriginal}
          />
          <InclusionsSection listing={listing} billsNote={text.billsNote} />
          <HouseRulesSection presets={listing.houseRulePresets} customRules={text.houseRules} />
          <AreaSection listing={listing} isOwner={isOwner} />
          <Column gap="md">
            <HostCard listing={listing} />
            <PaymentWarning state={listing.state} />
            {!isOwner && <ReportLink targetType="listing" targetId={listing.id} />}
          </Column>
        </View>
      </ScrollView>
      <ListingFooter listing={listing} isOwner={isOwner} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  panel: {
    gap: spacing.xl,
    marginTop: -sizes.panelOverlap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.white,
  },
});
