import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ListingPreview } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { getThumbnailSource } from '@/utils/media-source';

type ListingRowProps = {
  listing: Pick<ListingPreview, 'title' | 'suburb' | 'rentWeekly' | 'photoKey'>;
  /** Replaces the suburb and rent. */
  subtitle?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ListingRow({ listing, subtitle, onPress, style }: ListingRowProps) {
  const { t } = useTranslation('listing');

  const content = (
    <>
      <Thumbnail source={getThumbnailSource(listing.photoKey)} />
      <Column isFlexible>
        <Text variant="bodyLarge" weight="bold" numberOfLines={1}>
          {listing.title}
        </Text>
        <Text color="gray600" numberOfLines={1}>
          {subtitle ?? `${listing.suburb} · ${t('weeklyRent', { amount: listing.rentWeekly })}`}
        </Text>
      </Column>
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => onPress()} style={[styles.row, style]}>
      {content}
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
