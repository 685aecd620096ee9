import TramFront from 'lucide-react-native/icons/tram-front';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Campus, ListingSummary } from '@/api/generated';
import { formatCommute } from '@/components/commute/commute-label';
import { ListingStatusTag } from '@/components/listing/listing-status-tag';
import { openListing } from '@/components/listing/open-listing';
import { WeeklyRent } from '@/components/listing/weekly-rent';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Divider } from '@/components/ui/divider';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { getThumbnailSource } from '@/utils/media-source';

import { SaveListingButton } from './save-listing-button';

type SavedListingCardProps = {
  listing: ListingSummary;
  campus: Campus | undefined;
  isCompared: boolean;
  onComparedChange: (isCompared: boolean) => void;
};

export function SavedListingCard({
  listing,
  campus,
  isCompared,
  onComparedChange,
}: SavedListingCardProps) {
  const { t } = useTranslation('saved');
  const commuteLabel = formatCommute(listing.commuteMinutes, listing.commuteSource);
  const [coverKey] = listing.photos;

  return (
    <Card testID="saved-listing" style={styles.card}>
      <Touchable
        role="link"
        onPress={() => openListing(listing.id, campus?.id)}
        style={styles.link}
      >
        <View>
          <Thumbnail source={getThumbnailSource(coverKey)} size={112} />
          <ListingStatusTag listing={listing} style={styles.statusTag} />
        </View>
        <Column gap="xxs" isFlexible>
          <Text variant="bodyLarge" weight="bold" numberOfLines={1}>
            {`${listing.suburb}, ${listing.state}`}
          </Text>
          <Text color="gray600" numberOfLines={2}>
            {listing.title}
          </Text>
          {campus && listing.commuteMinutes !== null && (
            <IconText icon={TramFront}>{commuteLabel}</IconText>
          )}
          <WeeklyRent amount={listing.rentWeekly} variant="heading" />
        </Column>
      </Touchable>
      <Divider />
      <Row justify="space-between">
        <Column isFlexible>
          <Checkbox label={t('compare.title')} value={isCompared} onChange={onComparedChange} />
        </Column>
        <SaveListingButton listingId={listing.id} variant="plain" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingBottom: spacing.xxs },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
  statusTag: { position: 'absolute', top: spacing.xs, left: spacing.xs, maxWidth: 104 },
});
