import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Illustration } from '@/components/ui/illustration';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useOwnRoommateProfile } from '@/queries/use-roommates';

/** Renders nothing once the profile is published. */
export function ProfilePrompt() {
  const { t } = useTranslation('roommates');
  const { data: profile } = useOwnRoommateProfile({ isBackground: true });

  if (profile === undefined || profile?.visible) return null;
  return (
    <Card tone="highlight" onPress={() => router.push('/roommate-profile')} style={styles.card}>
      <Illustration name="empty-roommates" width={80} />
      <Column isFlexible>
        <Text variant="bodyLarge" weight="bold">
          {t(profile ? 'prompt.hiddenTitle' : 'prompt.title')}
        </Text>
        <Text color="gray700">{t('prompt.message')}</Text>
      </Column>
      <Icon icon={ChevronRight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
