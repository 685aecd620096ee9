import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Suspension } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Column, Row } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLiftSuspension, useSuspensions } from '@/queries/use-moderation';
import { formatInstant } from '@/utils/dates';

import { DecisionSheet } from './decision-sheet';
import { ModerationList } from './moderation-list';
import { Quote } from './quote';
import { getReasonText } from './reason-text';

function SuspensionCard({ suspension, onLift }: { suspension: Suspension; onLift: () => void }) {
  const { t } = useTranslation('moderation');
  const { user, reason } = suspension;

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <MemberAvatar member={user} size={48} />
          <Column isFlexible>
            <Text variant="bodyLarge" weight="bold" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text color="gray600">
              {t('suspended.since', { date: formatInstant(suspension.suspendedAt, 'date') })}
            </Text>
          </Column>
        </Row>
        {reason && <Text color="gray700">{getReasonText(reason)}</Text>}
        <Quote text={suspension.note} />
        <Button label={t('suspended.lift')} variant="outline" size="small" onPress={onLift} />
      </Column>
    </Card>
  );
}

type LiftSheetProps = { suspension: Suspension; isOpen: boolean; onClose: () => void };

function LiftSheet({ suspension: { user, liftOption }, ...sheetProps }: LiftSheetProps) {
  const { t } = useTranslation('moderation');
  const liftMutation = useLiftSuspension(user.id);

  return (
    <DecisionSheet
      {...sheetProps}
      title={t('suspended.lift')}
      consequence={t('suspended.liftConsequence', { name: user.displayName })}
      options={[liftOption]}
      decisionMutation={liftMutation}
    />
  );
}

export function SuspendedMembersScreen() {
  const { t } = useTranslation('moderation');
  const suspensionsQuery = useSuspensions();
  const [selected, setSelected] = useState<Suspension>();
  const sheet = useDisclosure();

  function openLiftSheet(suspension: Suspension) {
    setSelected(suspension);
    sheet.open();
  }

  return (
    <StackScreen title={t('suspended.title')}>
      <ModerationList
        query={suspensionsQuery}
        emptyState={{
          illustration: 'account-suspended',
          title: t('suspended.emptyTitle'),
          message: t('suspended.emptyMessage'),
        }}
        getKey={({ user }) => user.id}
        renderItem={(suspension) => (
          <SuspensionCard suspension={suspension} onLift={() => openLiftSheet(suspension)} />
        )}
      />
      {selected && (
        <LiftSheet
          key={selected.user.id}
          suspension={selected}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </StackScreen>
  );
}
