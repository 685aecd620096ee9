import { LinearGradient } from 'expo-linear-gradient';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Commute } from '@/api/generated';
import { formatCommute } from '@/components/commute/commute-label';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { gradients, radii, spacing } from '@/constants/theme';

import { CommuteDetails } from './commute-details';
import { getMainModeIcon } from './mode-icons';

const DISC_SIZE = 52;
const SKELETON_HEIGHT = 96;

type CommuteBlockProps = {
  /** Absent when the server has no journey to the campus. */
  commute: Commute | null | undefined;
  /** Absent when no campus is chosen. */
  campusName: string | null | undefined;
  /** True while the commute to a newly chosen campus loads. */
  isLoading?: boolean;
  onPressCampus: () => void;
};

function useSummary(
  commute: CommuteBlockProps['commute'],
  campus: CommuteBlockProps['campusName'],
) {
  const { t } = useTranslation('commute');

  if (!campus) {
    return { icon: GraduationCap, title: t('noCampus.title'), caption: t('noCampus.caption') };
  }
  const destination = t('destination', { campus });
  if (!commute) {
    return {
      icon: RouteOff,
      title: t('unavailable.title'),
      destination,
      caption: t('unavailable.caption'),
    };
  }
  const isWalk = commute.legs.every((leg) => leg.mode === 'walk');
  return {
    icon: getMainModeIcon(commute.legs),
    title: formatCommute(commute.minutes, commute.source),
    destination,
    caption: t(isWalk ? 'onFoot' : 'byPublicTransport'),
  };
}

export function CommuteBlock({ commute, campusName, isLoading, onPressCampus }: CommuteBlockProps) {
  const { t } = useTranslation('commute');
  const summary = useSummary(commute, campusName);

  if (isLoading) {
    return (
      <SkeletonGroup>
        <SkeletonBlock height={SKELETON_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  return (
    <LinearGradient {...gradients.commute} style={styles.card}>
      <Touchable accessibilityHint={t('campusHint')} onPress={onPressCampus} style={styles.header}>
        <IconDisc icon={summary.icon} size={DISC_SIZE} background="white" />
        <Column isFlexible>
          <Text variant={campusName && commute ? 'headingLarge' : 'heading'}>{summary.title}</Text>
          {summary.destination && <Text weight="medium">{summary.destination}</Text>}
          <Text variant="caption" color="gray700">
            {summary.caption}
          </Text>
        </Column>
        <Icon icon={ChevronDown} size={20} />
      </Touchable>
      {campusName && commute ? <CommuteDetails commute={commute} /> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
