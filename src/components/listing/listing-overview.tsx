import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Listing } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { formatCalendarDate, toCalendarDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { WeeklyRent } from './weekly-rent';

const MIN_LARGE_FIGURES_WIDTH = 375;

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.figure}>
      <Text color="gray600">{label}</Text>
      <View style={styles.figureValue}>{children}</View>
    </View>
  );
}

export function ListingOverview({ listing, title }: { listing: Listing; title: string }) {
  const { t } = useTranslation('listing');
  const { width, fontScale } = useWindowDimensions();
  const figureVariant = width / fontScale < MIN_LARGE_FIGURES_WIDTH ? 'heading' : 'title';
  const isNarrowWindow = useIsNarrowWindow();
  const isFilled = listing.status === 'filled';
  const isAvailableNow = listing.availableFrom <= toCalendarDate(new Date(), listing.timeZone);

  return (
    <Column gap="xs">
      <Text role="heading" variant={isNarrowWindow ? 'headingLarge' : 'title'}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="gray600">
        {t('location', {
          roomType: t(`roomType.${listing.roomType}`),
          suburb: listing.suburb,
          state: listing.state,
        })}
      </Text>
      <Row isWrapping style={styles.badges}>
        {listing.verifiedBadge && (
          <Badge label={t('verifiedListing')} tone="success" icon={CircleCheck} />
        )}
        <Badge label={t(listing.billsIncluded ? 'billsIncluded' : 'billsExtra')} />
        <Badge label={t(listing.furnished ? 'furnished' : 'unfurnished')} />
      </Row>
      <Row
        gap={isFilled ? 'xl' : 'sm'}
        align="stretch"
        justify={isFilled ? undefined : 'space-between'}
        style={styles.figures}
      >
        <Figure label={t('rent')}>
          <WeeklyRent amount={listing.rentWeekly} variant={figureVariant} />
        </Figure>
        <Divider isVertical />
        <Figure label={t('bond')}>
          <Text variant={figureVariant}>{formatMoney(listing.bondAmount)}</Text>
        </Figure>
        {!isFilled && (
          <>
            <Divider isVertical />
            <Figure label={t('available')}>
              <Text variant={figureVariant}>
                {isAvailableNow
                  ? t('availableNow')
                  : formatCalendarDate(listing.availableFrom, 'dayMonth')}
              </Text>
            </Figure>
          </>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  badges: { gap: 6, marginTop: 6 },
  figures: { marginTop: spacing.gutter },
  figure: { flexShrink: 1 },
  // Centring keeps one baseline when a Thai or Devanagari date has a taller line.
  figureValue: { flexGrow: 1, justifyContent: 'center' },
});
