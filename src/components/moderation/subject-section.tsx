import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import type { ModerationEvidence } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function SubjectSection({ evidence }: { evidence: ModerationEvidence }) {
  const { t } = useTranslation('moderation');
  const { item, violationCount, isSubjectSuspended } = evidence;
  const { subject } = item;

  return (
    <Column gap="md">
      <SectionHeading title={t('targets.user')} />
      <Card>
        <Row gap="md" align="flex-start">
          <MemberAvatar member={subject} size={48} />
          <Column gap="xs" isFlexible>
            <Text variant="bodyLarge" weight="bold">
              {subject?.displayName ?? item.subjectName}
            </Text>
            <Text color={violationCount > 0 ? 'red700' : 'gray600'}>
              {subject ? t('subject.violations', { violationCount }) : t('deletedMember')}
            </Text>
            <Row gap="sm" isWrapping>
              {subject?.idVerified && (
                <Badge label={t('outcomes.identity.approve')} tone="success" icon={BadgeCheck} />
              )}
              {isSubjectSuspended && <Badge label={t('outcomes.suspend_user')} tone="danger" />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Column>
  );
}
