import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Inspection } from '@/api/generated';
import { IconButton } from '@/components/ui/icon-button';
import { IconText } from '@/components/ui/icon-text';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useOpenThread } from '@/queries/use-threads';

/** The seeker's name and badges, as the host sees them. */
export function SeekerRow({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation(['inspections', 'listing']);
  const openThread = useOpenThread();
  const { seeker, listing } = inspection;

  return (
    <Row gap="md">
      <MemberAvatar member={seeker} size={44} />
      <Column gap="xxs" isFlexible>
        <Text variant="bodyLarge" weight="bold" numberOfLines={2}>
          {seeker.displayName}
        </Text>
        <Row isWrapping style={styles.badges}>
          {seeker.idVerified && (
            <IconText icon={ShieldCheck} variant="caption" weight="medium" color="lime800">
              {t('listing:host.idVerified.title')}
            </IconText>
          )}
          {seeker.studentEmailVerified && (
            <IconText icon={GraduationCap} variant="caption" weight="medium" color="blue800">
              {t('listing:host.student.title')}
            </IconText>
          )}
        </Row>
      </Column>
      {listing.status !== 'removed' && (
        <IconButton
          icon={MessageCircle}
          label={t('actions.message', { name: seeker.displayName })}
          disabled={openThread.isPending}
          onPress={() => openThread.mutate({ listingId: listing.id, seekerId: seeker.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { columnGap: spacing.sm },
});
