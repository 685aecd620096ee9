import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Commute, CommuteLeg } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

import { MODE_ICONS } from './mode-icons';

function LegRow({ leg }: { leg: CommuteLeg }) {
  const { t } = useTranslation('commute');
  const unnamedLabel = leg.mode === 'bus' ? t('localBus') : t(`modes.${leg.mode}`);

  return (
    <Row accessible gap="sm">
      <Icon icon={MODE_ICONS[leg.mode]} size={18} color="gray700" />
      <Text style={styles.legLabel}>
        {leg.line ? t(`modes.${leg.mode}`) : unnamedLabel}
        {leg.line !== '' && <Text weight="bold">{` ${leg.line}`}</Text>}
      </Text>
      <Text color="gray600">{t('minutes', { minutes: leg.minutes })}</Text>
    </Row>
  );
}

/** The legs of a journey, its totals and the data that it was computed from. */
export function CommuteDetails({ commute }: { commute: Commute }) {
  const { t } = useTranslation('commute');
  const { legs, walkingMinutes, transferCount, source } = commute;
  const waitingMinutes = commute.minutes - legs.reduce((sum, leg) => sum + leg.minutes, 0);
  const hasRide = legs.some((leg) => leg.mode !== 'walk');
  const totals = [
    t('walking', { minutes: walkingMinutes }),
    waitingMinutes > 0 && t('waiting', { minutes: waitingMinutes }),
    transferCount === 0 ? t('noTransfers') : t('transfers', { count: transferCount }),
  ];

  return (
    <Column gap="sm" style={styles.details}>
      {hasRide && (
        <Column gap="sm" style={styles.legs}>
          {legs.map((leg, index) => (
            <LegRow key={index} leg={leg} />
          ))}
        </Column>
      )}
      <Column gap="xxs" style={styles.notes}>
        {hasRide && (
          <Text variant="caption" weight="bold">
            {totals.filter(Boolean).join(' · ')}
          </Text>
        )}
        <Text variant="caption" color="gray700">
          {t(`source.${hasRide ? source : 'walk'}`)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  legs: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.white },
  legLabel: { flex: 1 },
  notes: { paddingHorizontal: spacing.xs },
});
