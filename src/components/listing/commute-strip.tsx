import { LinearGradient } from 'expo-linear-gradient';
import TramFront from 'lucide-react-native/icons/tram-front';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListingSummary } from '@/api/generated';
import { formatCommute } from '@/components/commute/commute-label';
import { IconText } from '@/components/ui/icon-text';
import { Text } from '@/components/ui/text';
import { colors, gradients, spacing } from '@/constants/theme';

export function CommuteStrip({
  listing,
  campusName,
}: {
  listing: ListingSummary;
  campusName: string;
}) {
  const { t } = useTranslation('listing');
  const commuteLabel = formatCommute(listing.commuteMinutes, listing.commuteSource);

  if (listing.commuteMinutes === null) {
    return (
      <View style={[styles.strip, styles.unavailable]}>
        <IconText icon={TramFront}>{commuteLabel}</IconText>
      </View>
    );
  }

  return (
    <LinearGradient {...gradients.commute} style={styles.strip}>
      <IconText icon={TramFront} color="gray900">
        <Trans
          t={t}
          i18nKey="commuteToCampus"
          values={{ duration: commuteLabel, campus: campusName }}
          components={{ bold: <Text weight="bold" /> }}
        />
      </IconText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg, paddingVertical: 7 },
  unavailable: { backgroundColor: colors.gray100 },
});
