import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportedMessage } from '@/api/generated';
import { Badge } from '@/components/ui/badge';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatInstant } from '@/utils/dates';

type MessagesSectionProps = {
  messages: ReportedMessage[];
  senderNames: Record<ReportedMessage['sender'], string>;
  reportedMessageId: string;
};

export function MessagesSection({
  messages,
  senderNames,
  reportedMessageId,
}: MessagesSectionProps) {
  const { t } = useTranslation('moderation');

  return (
    <Column gap="md">
      <SectionHeading title={t('evidence.messages')} />
      {messages.map(({ id, sender, text, englishTranslation, scamFlags, sentAt }) => (
        <Column key={id} gap="xs" align={sender === 'reporter' ? 'flex-end' : 'flex-start'}>
          <Text variant="caption" color="gray600">
            {senderNames[sender]} · {formatInstant(sentAt, 'dateTime')}
          </Text>
          <Column
            gap="xs"
            style={[
              styles.bubble,
              sender === 'reporter' && styles.reporterBubble,
              (id === reportedMessageId || scamFlags.length > 0) && styles.flaggedBubble,
            ]}
          >
            <Text variant="bodyLarge">{text || t('evidence.sharedListing')}</Text>
            {englishTranslation ? <Text color="gray600">{englishTranslation}</Text> : null}
            {id === reportedMessageId && (
              <Badge label={t('evidence.reportedMessage')} tone="danger" icon={Flag} />
            )}
            {scamFlags.map((flag) => (
              <Badge
                key={flag}
                label={t(`scamFlags.${flag}`)}
                tone="warning"
                icon={TriangleAlert}
              />
            ))}
          </Column>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    padding: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.gray100,
  },
  reporterBubble: { backgroundColor: colors.blue50 },
  flaggedBubble: { borderWidth: 1, borderColor: colors.red300, backgroundColor: colors.white },
});
