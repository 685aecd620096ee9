import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ListingPreview } from '@/api/generated';
import { ListingRow } from '@/components/listing/listing-row';
import { openListing } from '@/components/listing/open-listing';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';

import { getListingLabel } from './thread-labels';

type ListingSummaryProps = { listing: ListingPreview | undefined; style?: StyleProp<ViewStyle> };

/** Links to a listing, or says that it is unavailable. */
export function ListingSummary({ listing, style }: ListingSummaryProps) {
  const { t } = useTranslation('chat');

  if (!listing) {
    return (
      <Row gap="md" style={style}>
        <Thumbnail />
        <Text color="gray600" style={styles.unavailableLabel}>
          {t('thread.listingUnavailable')}
        </Text>
      </Row>
    );
  }
  return (
    <ListingRow
      listing={listing}
      subtitle={getListingLabel(listing)}
      onPress={() => openListing(listing.id)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  unavailableLabel: { flex: 1 },
});
