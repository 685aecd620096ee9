import BedDouble from 'lucide-react-native/icons/bed-double';
import Sofa from 'lucide-react-native/icons/sofa';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Campus, ListingSummary } from '@/api/generated';
import { SaveListingButton } from '@/components/saved/save-listing-button';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, shadows, spacing } from '@/constants/theme';

import { CardPhotos } from './card-photos';
import { CommuteStrip } from './commute-strip';
import { ListingStatusTag } from './listing-status-tag';
import { openListing } from './open-listing';
import { WeeklyRent } from './weekly-rent';

/** A scroll or a swipe starts as a press, which should not flash the card. */
const PRESS_FEEDBACK_DELAY_MS = 120;

type ListingCardProps = {
  listing: ListingSummary;
  /** The campus that `listing.commuteMinutes` refers to. */
  campus: Campus | undefined;
};

export const ListingCard = memo(function ListingCard({ listing, campus }: ListingCardProps) {
  const { t } = useTranslation('listing');

  return (
    <View testID="listing-card" style={styles.shadow}>
      <Touchable
        role="link"
        unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
        onPress={() => openListing(listing.id, campus?.id)}
        style={styles.card}
      >
        {/* The key resets the carousel when the list recycles this card. */}
        <CardPhotos key={listing.id} photoKeys={listing.photos} />
        <ListingStatusTag listing={listing} style={styles.statusTag} />
        {campus && <CommuteStrip listing={listing} campusName={campus.name} />}
        <View style={styles.body}>
          <Row gap="md" justify="space-between">
            <Text variant="heading" numberOfLines={1} style={styles.suburb}>
              {campus ? listing.suburb : `${listing.suburb}, ${listing.state}`}
            </Text>
            <WeeklyRent amount={listing.rentWeekly} />
          </Row>
          <Text color="gray600" numberOfLines={2}>
            {listing.title}
          </Text>
          <Row isWrapping style={styles.tags}>
            <Tag label={t(`roomType.${listing.roomType}`)} icon={BedDouble} size="small" />
            {listing.billsIncluded && <Tag label={t('billsIncluded')} icon={Zap} size="small" />}
            {listing.furnished && <Tag label={t('furnished')} icon={Sofa} size="small" />}
          </Row>
        </View>
      </Touchable>
      <SaveListingButton listingId={listing.id} size={36} style={styles.saveButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, backgroundColor: colors.white, boxShadow: shadows.raised },
  card: { borderRadius: radii.card, overflow: 'hidden' },
  statusTag: { position: 'absolute', top: spacing.lg, left: spacing.md, pointerEvents: 'none' },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  body: { paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: spacing.lg },
  suburb: { flexShrink: 1 },
  tags: { gap: 6, marginTop: 10 },
});
