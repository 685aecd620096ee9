import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/queries/use-current-user';

/** Renders nothing for a verified user or a moderator. */
export function VerificationPromptCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('verification');
  const { idStatus, role } = useCurrentUser();
  if (idStatus === 'verified' || role === 'moderator') return null;

  return (
    <Card tone="highlight" style={style}>
      <Row gap="md" align="center">
        <Column gap="xs" isFlexible>
          <Text variant="bodyLarge" weight="bold">
            {t(`prompt.${idStatus}.title`)}
          </Text>
          <Text color="gray600">{t(`prompt.${idStatus}.message`)}</Text>
        </Column>
        <Illustration name="identity-check" width={88} />
      </Row>
      <Button
        label={t(`prompt.${idStatus}.action`)}
        size="small"
        variant={idStatus === 'pending' ? 'outline' : 'primary'}
        onPress={() => router.push('/verification')}
      />
    </Card>
  );
}
