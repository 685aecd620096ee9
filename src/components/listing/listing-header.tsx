import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Listing } from '@/api/generated';
import { SaveListingButton } from '@/components/saved/save-listing-button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { colors, motion, spacing } from '@/constants/theme';
import { useStatusBarStyle } from '@/hooks/use-status-bar-style';
import { useCurrentUser } from '@/queries/use-current-user';
import { navigateBack } from '@/utils/navigate-back';

import { ShareToGroupButton } from './share-to-group-button';

type ListingHeaderProps = {
  listing: Listing;
  title: string;
  /** True once the photo has scrolled out of view. */
  isSolid: boolean;
};

export function ListingHeader({ listing, title, isSolid }: ListingHeaderProps) {
  const { t } = useTranslation(['listing', 'ui']);
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isShareable = user.role === 'student' && listing.status === 'live';
  const buttonVariant = isSolid ? 'gray' : 'white';
  useStatusBarStyle(isSolid ? 'dark' : 'light');

  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top + spacing.xs, spacing.md) }]}>
      {isSolid && (
        <Animated.View
          entering={FadeIn.duration(motion.fastDurationMs)}
          style={styles.background}
        />
      )}
      <IconButton
        icon={ChevronLeft}
        label={t('ui:back')}
        variant={buttonVariant}
        onPress={navigateBack}
      />
      <View style={styles.titles}>
        {isSolid && (
          <>
            <Text variant="bodyLarge" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <Text color="gray600" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {`${t('weeklyRent', { amount: listing.rentWeekly })} · ${listing.suburb}`}
            </Text>
          </>
        )}
      </View>
      {isShareable && <ShareToGroupButton listingId={listing.id} variant={buttonVariant} />}
      {listing.host.id !== user.id && (
        <SaveListingButton listingId={listing.id} variant={buttonVariant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.gray200,
    backgroundColor: colors.white,
  },
  titles: { flex: 1, pointerEvents: 'none' },
});
