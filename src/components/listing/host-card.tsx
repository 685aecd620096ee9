import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Listing } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { VerifiedMark } from '@/components/ui/verified-mark';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';

const FACT_ICONS = {
  idVerified: IdCard,
  idUnverified: IdCard,
  resident: House,
  nonResident: House,
  student: GraduationCap,
  video: Video,
};

type HostFact = keyof typeof FACT_ICONS;

function getHostFacts({ host, isHostResident, verifiedBadge }: Listing): HostFact[] {
  const facts: HostFact[] = [
    host.idVerified ? 'idVerified' : 'idUnverified',
    isHostResident ? 'resident' : 'nonResident',
  ];
  if (host.studentEmailVerified) facts.push('student');
  if (verifiedBadge) facts.push('video');
  return facts;
}

export function HostCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation(['listing', 'roommates']);
  const sheet = useDisclosure();
  const { host } = listing;
  const title = t('host.title', { name: host.displayName });
  const facts = getHostFacts(listing);

  return (
    <Column>
      <Card onPress={() => router.push(`/members/${host.id}`)} style={styles.card}>
        <MemberAvatar member={host} />
        <Column isFlexible>
          <Row gap="xs">
            <Text variant="bodyLarge" weight="bold" style={styles.name}>
              {title}
            </Text>
            {host.idVerified && <VerifiedMark />}
          </Row>
          <Text color="gray600">
            {facts
              .slice(0, 2)
              .map((fact) => t(`host.${fact}.title`))
              .join(' · ')}
          </Text>
        </Column>
        <Icon icon={ChevronRight} />
      </Card>
      <TextLink
        label={t('roommates:badges.explanation')}
        onPress={sheet.open}
        style={styles.link}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        {facts.map((fact) => (
          <Row key={fact} gap="md" align="flex-start">
            <IconDisc icon={FACT_ICONS[fact]} />
            <Column isFlexible>
              <Text variant="bodyLarge" weight="bold">
                {t(`host.${fact}.title`)}
              </Text>
              <Text color="gray600">{t(`host.${fact}.description`)}</Text>
            </Column>
          </Row>
        ))}
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  link: { alignSelf: 'flex-start' },
  name: { flexShrink: 1 },
});
