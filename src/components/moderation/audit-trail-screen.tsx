import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ModerationAction, ModerationDecision } from '@/api/generated';
import { Badge, type BadgeTone } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useAuditTrail } from '@/queries/use-moderation';
import { formatInstant } from '@/utils/dates';

import { ModerationList } from './moderation-list';
import { Quote } from './quote';
import { getReasonText } from './reason-text';

const ACTION_TONES: Record<ModerationAction, BadgeTone> = {
  approve: 'success',
  reject: 'neutral',
  warn: 'warning',
  remove_listing: 'danger',
  suspend_user: 'danger',
  lift_suspension: 'success',
};

function getOutcomeText({ kind, action }: ModerationDecision, t: TFunction<'moderation'>) {
  if (action !== 'approve' && action !== 'reject') return t(`outcomes.${action}`);
  return kind === 'suspension' ? t('outcomes.lift_suspension') : t(`outcomes.${kind}.${action}`);
}

function DecisionCard({ decision }: { decision: ModerationDecision }) {
  const { t } = useTranslation('moderation');
  const { subjectName, listingTitle, moderatorName } = decision;

  return (
    <Card>
      <Column gap="sm">
        <Badge label={getOutcomeText(decision, t)} tone={ACTION_TONES[decision.action]} />
        <Column>
          <Text variant="bodyLarge" weight="bold">
            {subjectName ?? t('deletedMember')}
          </Text>
          {listingTitle ? <Text color="gray600">{listingTitle}</Text> : null}
        </Column>
        <Text color="gray700">{getReasonText(decision.reason)}</Text>
        <Quote text={decision.note} />
        <Text variant="caption" color="gray600">
          {moderatorName ?? t('deletedMember')} · {formatInstant(decision.createdAt, 'dateTime')}
        </Text>
      </Column>
    </Card>
  );
}

export function AuditTrailScreen() {
  const { t } = useTranslation('moderation');
  const auditQuery = useAuditTrail();

  return (
    <StackScreen title={t('audit.title')}>
      <ModerationList
        query={auditQuery}
        emptyState={{
          illustration: 'receipt-check',
          title: t('audit.emptyTitle'),
          message: t('audit.emptyMessage'),
        }}
        getKey={(decision) => decision.id}
        renderItem={(decision) => <DecisionCard decision={decision} />}
      />
    </StackScreen>
  );
}
