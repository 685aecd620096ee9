import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import type { MapPriceMarker } from './map';

export const PRICE_MARKER_Z_INDEXES = { dot: 1, label: 2, selected: 3 };

export function PriceMarkerView({ marker: { label, badge, variant } }: { marker: MapPriceMarker }) {
  if (variant === 'dot') {
    return (
      <View style={styles.dotTarget}>
        <View style={styles.dot} />
      </View>
    );
  }

  const isSelected = variant === 'selected';
  return (
    <View style={styles.shadowMargin}>
      <View style={[styles.price, isSelected && styles.selectedPrice]}>
        <Text
          variant={isSelected ? 'bodyLarge' : 'body'}
          weight="bold"
          color={isSelected ? 'lime300' : 'gray900'}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
      {badge ? (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="gray800" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function CampusMarkerView({ label }: { label: string }) {
  return (
    <View style={[styles.shadowMargin, styles.campus]}>
      <View style={[styles.disc, styles.campusDisc]}>
        <Icon icon={GraduationCap} size={16} color="white" />
      </View>
      <Text weight="bold" color="blue800" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

export function CircleLabelView({ label }: { label: string }) {
  return (
    <Text weight="bold" maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  );
}

/** The coordinates are at the centre of the bottom edge. */
export function PinMarkerView() {
  return (
    <View style={styles.pin}>
      <View style={[styles.disc, styles.pinDisc]}>
        <Icon icon={House} color="lime300" />
      </View>
      <View style={styles.pinStem} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Google Maps rasterises a marker within its bounds. The margin also enlarges the touch target.
  shadowMargin: { padding: spacing.sm },
  price: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  selectedPrice: { paddingHorizontal: 14, backgroundColor: colors.gray800 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.white,
    backgroundColor: colors.lime300,
  },
  dotTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 20,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.gray500,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  campus: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
  campusDisc: { width: 32, height: 32, backgroundColor: colors.blue700 },
  pin: { alignItems: 'center' },
  pinDisc: { width: 44, height: 44, backgroundColor: colors.gray800 },
  pinStem: {
    width: 3,
    height: 12,
    marginTop: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.gray800,
  },
});
