import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PublicUser } from '@/api/generated';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { VerifiedMark } from '@/components/ui/verified-mark';

export function MemberName({ user }: { user: PublicUser }) {
  const { t } = useTranslation('roommates');

  return (
    <Row gap="xs">
      <Text variant="bodyLarge" weight="bold" numberOfLines={2} style={styles.name}>
        {user.displayName}
      </Text>
      {user.idVerified && <VerifiedMark label={t('badges.id')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
