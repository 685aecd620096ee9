import { useTranslation } from 'react-i18next';

import type { User } from '@/api/generated';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { VerifiedMark } from '@/components/ui/verified-mark';
import { useCampus } from '@/queries/use-campuses';

export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const campus = useCampus(user.role === 'student' ? user.campusId : null);

  return (
    <Row gap="lg">
      <MemberAvatar member={user} size={64} />
      <Column gap="xxs" isFlexible>
        <Row gap="sm">
          <Text
            role="heading"
            variant="title"
            color="white"
            numberOfLines={2}
            style={{ flexShrink: 1 }}
          >
            {user.displayName}
          </Text>
          {user.idStatus === 'verified' && <VerifiedMark label={t('idStatus.verified')} />}
        </Row>
        <Text color="gray300">
          {[t(`role.${user.role}`), campus?.name].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}
