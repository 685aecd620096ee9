import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Inspection, Slot } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useRemoveSlot } from '@/queries/use-slots';
import { formatInstant } from '@/utils/dates';
import { formatStart, hasStarted } from '@/utils/inspections';

import { HostActions } from './inspection-actions';
import { InspectionStatusBadge } from './inspection-status-badge';
import { SeekerRow } from './seeker-row';

type SlotCardProps = { slot: Slot; timeZone: string; inspections: Inspection[] };

export function SlotCard({ slot, timeZone, inspections }: SlotCardProps) {
  const { t } = useTranslation('inspections');
  const removalSheet = useDisclosure();
  const removal = useRemoveSlot();
  const time = formatInstant(slot.startsAt, 'time', timeZone);
  const fullTime = formatStart({ ...slot, timeZone });
  const [firstInspection] = inspections;

  return (
    <Card style={[styles.card, firstInspection && styles.cardWithInspections]}>
      <Row gap="sm">
        <Row justify="space-between" isFlexible isWrapping style={styles.labels}>
          <Row gap="sm">
            <Text variant="bodyLarge" weight="bold">
              {time}
            </Text>
            <Text color="gray600">{t('duration', { minutes: slot.durationMin })}</Text>
          </Row>
          {firstInspection ? (
            <InspectionStatusBadge inspection={firstInspection} />
          ) : (
            <Badge label={t('slots.open')} />
          )}
        </Row>
        {!hasStarted(slot) && (
          <IconButton
            icon={Trash2}
            label={t('slots.removeLabel', { time: fullTime })}
            variant="plain"
            onPress={removalSheet.open}
            style={styles.remove}
          />
        )}
      </Row>
      {inspections.map((inspection) => (
        <Column key={inspection.id} gap="md">
          <Divider />
          <SeekerRow inspection={inspection} />
          <HostActions inspection={inspection} />
        </Column>
      ))}
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={t('slots.removeTitle')}
        message={t(firstInspection ? 'slots.removeBookedMessage' : 'slots.removeMessage', {
          time: fullTime,
        })}
        confirmLabel={t('slots.remove')}
        cancelLabel={t('keep')}
        isDestructive
        isLoading={removal.isPending}
        error={getMutationErrorMessage(removal)}
        onConfirm={() => removal.mutate(slot.id, { onSuccess: removalSheet.close })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  cardWithInspections: { paddingBottom: spacing.lg },
  labels: { columnGap: spacing.sm },
  remove: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
