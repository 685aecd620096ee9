import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { VerifiedMark } from '@/components/ui/verified-mark';
import { gradients, radii } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { useHostRequests } from '@/queries/use-inspections';

import { HostActions } from './inspection-actions';
import { InspectionStatusBadge } from './inspection-status-badge';
import { InspectionTime } from './inspection-time';
import { openSlotManager } from './open-slot-manager';

/** The host's unanswered request with the earliest slot. */
export function PriorityRequestCard() {
  const { t } = useTranslation('listing');
  const [inspection] = useHostRequests();
  const hasIllustration = !useIsNarrowWindow();

  if (!inspection) return null;
  const { seeker, listing } = inspection;
  return (
    <Card key={inspection.id}>
      <LinearGradient {...gradients.highlight} style={styles.background} />
      <Touchable role="link" onPress={() => openSlotManager(listing.id)}>
        <Row gap="sm">
          <Column gap="xs" isFlexible>
            <InspectionStatusBadge inspection={inspection} />
            <InspectionTime inspection={inspection} />
            <Row gap="xs" isWrapping>
              <Text color="gray600">{seeker.displayName}</Text>
              {seeker.idVerified && <VerifiedMark label={t('host.idVerified.title')} size={16} />}
              <Text color="gray600">{`· ${listing.suburb}`}</Text>
            </Row>
          </Column>
          {hasIllustration && <Illustration name="empty-inspections" width={96} />}
        </Row>
      </Touchable>
      <HostActions inspection={inspection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, borderRadius: radii.card - 1 },
});
