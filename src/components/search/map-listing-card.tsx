import TramFront from 'lucide-react-native/icons/tram-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Campus, ListingSummary } from '@/api/generated';
import { formatCommute } from '@/components/commute/commute-label';
import { ListingStatusTag } from '@/components/listing/listing-status-tag';
import { openListing } from '@/components/listing/open-listing';
import { WeeklyRent } from '@/components/listing/weekly-rent';
import { SaveListingButton } from '@/components/saved/save-listing-button';
import { IconText } from '@/components/ui/icon-text';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { getThumbnailSource } from '@/utils/media-source';

export const MAP_CARD_HEIGHT = 116;

export function MapListingCard({
  listing,
  campus,
}: {
  listing: ListingSummary;
  campus: Campus | undefined;
}) {
  const { t } = useTranslation('listing');
  const commuteLabel = formatCommute(listing.commuteMinutes, listing.commuteSource);
  const [coverKey] = listing.photos;
  const roomTypeLabel = t(`roomType.${listing.roomType}`);

  return (
    <View testID="map-listing-card" style={styles.shadow}>
      <Touchable
        role="link"
        onPress={() => openListing(listing.id, campus?.id)}
        style={styles.card}
      >
        <Thumbnail source={getThumbnailSource(coverKey)} style={styles.photo} />
        <ListingStatusTag listing={listing} style={styles.statusTag} />
        <View style={styles.body}>
          <Text variant="bodyLarge" weight="bold" numberOfLines={1} style={styles.suburb}>
            {listing.suburb}
          </Text>
          <Text color="gray600" numberOfLines={1}>
            {listing.billsIncluded ? `${roomTypeLabel} · ${t('billsIncluded')}` : roomTypeLabel}
          </Text>
          {campus && (
            <IconText icon={TramFront} numberOfLines={1}>
              {commuteLabel}
            </IconText>
          )}
          <WeeklyRent amount={listing.rentWeekly} />
        </View>
      </Touchable>
      <SaveListingButton listingId={listing.id} variant="plain" style={styles.saveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    alignSelf: 'stretch',
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  card: {
    flexDirection: 'row',
    minHeight: MAP_CARD_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  photo: { width: 112, height: 'auto', borderRadius: 0 },
  statusTag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  saveButton: { position: 'absolute', top: 0, right: spacing.xs },
  body: { flex: 1, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: spacing.sm },
  suburb: { marginRight: sizes.touchTarget - spacing.md },
});
