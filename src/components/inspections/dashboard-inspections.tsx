import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Inspection } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonGroup, SkeletonRow } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/queries/use-current-user';
import { useInspections } from '@/queries/use-inspections';
import { formatInstant } from '@/utils/dates';
import { formatStart } from '@/utils/inspections';

import { InspectionStatusBadge } from './inspection-status-badge';
import { openInspections } from './open-inspections';
import { openSlotManager } from './open-slot-manager';

const MAX_ROW_COUNT = 3;

function InspectionRow({ inspection }: { inspection: Inspection }) {
  const { startsAt, timeZone, seeker, listing } = inspection;

  return (
    <Touchable role="link" onPress={() => openSlotManager(listing.id)} style={styles.row}>
      <Column align="center" justify="center" style={styles.date}>
        <Text variant="heading" color="blue900">
          {formatInstant(startsAt, 'day', timeZone)}
        </Text>
        <Text variant="caption" weight="medium" color="blue900" style={styles.month}>
          {formatInstant(startsAt, 'month', timeZone)}
        </Text>
      </Column>
      <Row gap="xs" justify="space-between" isFlexible isWrapping>
        <Column style={styles.labels}>
          <Text variant="bodyLarge" weight="bold">
            {`${formatInstant(startsAt, 'weekday', timeZone)}, ${formatStart(inspection, 'time')}`}
          </Text>
          <Text color="gray600" numberOfLines={1}>
            {`${seeker.displayName} · ${listing.suburb}`}
          </Text>
        </Column>
        <InspectionStatusBadge inspection={inspection} />
      </Row>
    </Touchable>
  );
}

function BookedInspections() {
  const { t } = useTranslation(['inspections', 'ui']);
  const user = useCurrentUser();
  const query = useInspections('upcoming');

  if (query.isPending) {
    return (
      <SkeletonGroup>
        <SkeletonRow />
      </SkeletonGroup>
    );
  }
  if (!query.data) {
    return (
      <Notice message={t('loadFailed')}>
        <TextLink label={t('ui:retry')} onPress={() => void query.refetch()} />
      </Notice>
    );
  }

  const bookedInspections = query.data.filter(
    ({ host, status }) => host.id === user.id && status !== 'requested',
  );
  if (bookedInspections.length === 0)
    return <Notice icon={CalendarClock} message={t('dashboard.empty')} />;
  return (
    <>
      {bookedInspections.slice(0, MAX_ROW_COUNT).map((inspection) => (
        <InspectionRow key={inspection.id} inspection={inspection} />
      ))}
      {bookedInspections.length > MAX_ROW_COUNT && (
        <TextLink role="link" label={t('request.viewAll')} onPress={openInspections} />
      )}
    </>
  );
}

export function DashboardInspections({ onManageSlots }: { onManageSlots?: () => void }) {
  const { t } = useTranslation('inspections');

  return (
    <Column gap="md">
      <SectionHeading
        title={t('dashboard.title')}
        action={
          onManageSlots && (
            <TextLink label={t('slots.manage')} isInline onPress={() => onManageSlots()} />
          )
        }
      />
      <BookedInspections />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: {
    minWidth: 52,
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.blue100,
  },
  month: { marginTop: -spacing.xs },
  labels: { flexShrink: 1 },
});
