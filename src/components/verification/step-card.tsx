import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IdStatus } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import type { IconComponent } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

const STATUS_BADGES = {
  none: { tone: 'info', icon: CircleDashed },
  pending: { tone: 'warning', icon: Clock },
  verified: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
} as const;

type StepCardProps = {
  icon: IconComponent;
  title: string;
  description: string;
  status: IdStatus;
  testID: string;
  /** A secondary action, aligned with the description. */
  link?: ReactNode;
  children?: ReactNode;
};

export function StepCard({
  icon,
  title,
  description,
  status,
  testID,
  link,
  children,
}: StepCardProps) {
  const { t } = useTranslation('verification');

  return (
    <Card testID={testID}>
      <Row gap="md" align="flex-start">
        <IconDisc icon={icon} size={44} />
        <Column gap="xxs" isFlexible>
          <Row gap="xs" align="center" justify="space-between" isWrapping>
            <Text variant="bodyLarge" weight="bold" style={styles.title}>
              {title}
            </Text>
            <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />
          </Row>
          <Text color="gray600">{description}</Text>
          {link ? <Row>{link}</Row> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
