import EyeOff from 'lucide-react-native/icons/eye-off';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCampus } from '@/queries/use-campuses';
import { formatInstant } from '@/utils/dates';

import { CommonTraitTags } from './common-trait-tags';
import { RoommateFacts } from './roommate-facts';

export function MemberDetails({ member, isSelf }: { member: Member; isSelf: boolean }) {
  const { t } = useTranslation(['roommates', 'account']);
  const { user, roommate } = member;
  const campus = useCampus(roommate?.campusId);

  return (
    <>
      <Column gap="md" align="center">
        <MemberAvatar member={user} size={96} />
        <Column align="center">
          <Text role="heading" variant="title" align="center">
            {user.displayName}
          </Text>
          <Text color="gray600" align="center">
            {campus?.name ?? t(`account:role.${user.role}`)}
          </Text>
          <Text color="gray600" align="center">
            {t('member.joined', { date: formatInstant(member.joinedAt, 'monthYear') })}
          </Text>
        </Column>
        <Row gap="sm" justify="center" isWrapping>
          <Badge
            label={t(user.idVerified ? 'badges.id' : 'badges.noId')}
            icon={IdCard}
            tone={user.idVerified ? 'success' : 'neutral'}
          />
          <Badge label={t('badges.phone')} icon={Phone} tone="success" />
          {user.studentEmailVerified && (
            <Badge label={t('badges.studentEmail')} icon={GraduationCap} tone="success" />
          )}
        </Row>
      </Column>
      {isSelf && !roommate && user.role === 'student' && (
        <Notice icon={EyeOff} title={t('prompt.hiddenTitle')} />
      )}
      {member.bio ? (
        <Text variant="bodyLarge" color="gray700">
          {member.bio}
        </Text>
      ) : null}
      {roommate && !isSelf && <CommonTraitTags traits={roommate.inCommon} />}
      {roommate && <RoommateFacts roommate={roommate} />}
      {!isSelf && <Notice tone="warning" message={t('member.safety')} />}
    </>
  );
}
