import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { radii, spacing } from '@/constants/theme';

type MessageWarningProps = { message: Message; onReport: () => void; onBlock: () => void };

/** The scam banner or payment reminder above a message. Renders nothing for other messages. */
export function MessageWarning({ message, onReport, onBlock }: MessageWarningProps) {
  const { t } = useTranslation('chat');

  if (message.scamFlags.length > 0) {
    return (
      <Notice tone="danger" icon={TriangleAlert} title={t('scam.title')} style={styles.notice}>
        {message.scamFlags.map((flag) => (
          <Text key={flag} color="red700">
            {t(`scam.${flag}`)}
          </Text>
        ))}
        {message.senderId && (
          <Row gap="lg" isWrapping style={styles.actions}>
            <TextLink label={t('scam.report')} color="red700" isUnderlined onPress={onReport} />
            <TextLink label={t('scam.block')} color="red700" isUnderlined onPress={onBlock} />
          </Row>
        )}
      </Notice>
    );
  }
  if (!message.hasPaymentReminder) return null;
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={t('scam.reminderTitle')}
      message={t('scam.reminderMessage')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.card, borderBottomLeftRadius: 4 },
  actions: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
