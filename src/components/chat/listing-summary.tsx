import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ListingPreview } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { getMediaSource } from '@/utils/media-source';

import { getListingLabel } from './thread-labels';

type ListingSummaryProps = {
  listing: ListingPreview | undefined;
  thumbnailSize?: number;
  titleLineCount?: number;
  style?: StyleProp<ViewStyle>;
};

/** Links to a listing, or says that it is unavailable. */
export function ListingSummary({
  listing,
  thumbnailSize = 48,
  titleLineCount = 1,
  style,
}: ListingSummaryProps) {
  const { t } = useTranslation('chat');

  if (!listing) {
    return (
      <View style={[styles.row, style]}>
        <Thumbnail size={thumbnailSize} />
        <Text color="gray600" style={styles.unavailableLabel}>
          {t('thread.listingUnavailable')}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/listings/${listing.id}`)}
      style={[styles.row, style]}
    >
      <Thumbnail
        source={listing.photoKey ? getMediaSource(listing.photoKey, 'card') : null}
        size={thumbnailSize}
      />
      <Column isFlexible align="flex-start">
        <Text variant="bodyLarge" weight="bold" numberOfLines={titleLineCount} style={styles.label}>
          {listing.title}
        </Text>
        <Text color="gray600" numberOfLines={titleLineCount} style={styles.label}>
          {getListingLabel(listing)}
        </Text>
        {listing.status === 'filled' && <Badge label={t('thread.listingFilled')} />}
        {listing.status === 'paused' && <Badge label={t('thread.listingPaused')} />}
      </Column>
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { alignSelf: 'stretch' },
  unavailableLabel: { flex: 1 },
});
