import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Campus, Listing } from '@/api/generated';
import { ListingStatusTag } from '@/components/listing/listing-status-tag';
import { openListing } from '@/components/listing/open-listing';
import { Icon } from '@/components/ui/icon';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { getThumbnailSource } from '@/utils/media-source';

import { buildComparisonRows, type ComparisonCell } from './comparison-rows';

type ComparisonTableProps = { listings: Listing[]; campus: Campus | undefined };

function ColumnHeader({ listing, campusId }: { listing: Listing; campusId: string | undefined }) {
  const [coverKey] = listing.photos;

  return (
    <Touchable role="link" onPress={() => openListing(listing.id, campusId)} style={styles.column}>
      <Thumbnail source={getThumbnailSource(coverKey)} style={styles.photo} />
      {listing.status !== 'live' && <ListingStatusTag listing={listing} style={styles.statusTag} />}
      <Text weight="bold" align="center" numberOfLines={2}>
        {listing.suburb}
      </Text>
    </Touchable>
  );
}

function Cell({ value, isBest, suburb }: ComparisonCell & { suburb: string | undefined }) {
  const { t } = useTranslation('saved');
  const text = typeof value === 'string' ? value : t(value ? 'compare.yes' : 'compare.no');

  return (
    <View
      accessible
      tabIndex={0}
      role="img"
      aria-label={[suburb, text, isBest && t('compare.lowest')].filter(Boolean).join(', ')}
      style={[styles.cell, isBest && styles.bestCell]}
    >
      {typeof value === 'string' ? (
        <Text
          weight={isBest ? 'bold' : 'medium'}
          color={isBest ? 'lime800' : 'gray900'}
          align="center"
        >
          {value}
        </Text>
      ) : (
        <Icon icon={value ? Check : Minus} color={value ? 'lime700' : 'gray500'} />
      )}
    </View>
  );
}

export function ComparisonTable({ listings, campus }: ComparisonTableProps) {
  const { t } = useTranslation(['saved', 'listing']);

  return (
    <>
      <Row gap="sm" align="flex-start" style={styles.header}>
        {listings.map((listing) => (
          <ColumnHeader key={listing.id} listing={listing} campusId={campus?.id} />
        ))}
      </Row>
      <ScrollBody contentStyle={styles.rows}>
        {buildComparisonRows(t, listings, campus?.name).map(({ label, cells }) => (
          <Column key={label} gap="xs">
            <Text role="heading" color="gray600" weight="medium">
              {label}
            </Text>
            <Row gap="sm" align="stretch">
              {cells.map((cell, index) => (
                <Cell key={index} {...cell} suburb={listings[index]?.suburb} />
              ))}
            </Row>
          </Column>
        ))}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.gray200,
  },
  column: { flex: 1, gap: spacing.xs },
  photo: { width: '100%', height: 84 },
  statusTag: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  rows: { gap: spacing.md, paddingTop: spacing.md },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.gray100,
  },
  bestCell: { backgroundColor: colors.lime100 },
});
