import { useRecyclingState } from '@shopify/flash-list';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated';
import { IconText } from '@/components/ui/icon-text';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { formatInstant } from '@/utils/dates';

import { MessageBubble } from './message-bubble';
import { MessageWarning } from './message-warning';
import { getSenderName, getTranslatedText } from './thread-labels';
import type { OpenThreadSheet } from './use-thread-sheets';

type IncomingMessageProps = {
  message: Message;
  isSenderShown: boolean;
  onOpenSheet: OpenThreadSheet;
};

export function IncomingMessage({ message, isSenderShown, onOpenSheet }: IncomingMessageProps) {
  const { t } = useTranslation('chat');
  const [isOriginalShown, setIsOriginalShown] = useRecyclingState(false, [message.id]);

  const time = formatInstant(message.sentAt, 'time');
  const translatedText = message.kind === 'text' ? getTranslatedText(message) : message.text;
  const text = isOriginalShown ? message.text : (translatedText ?? message.text);

  function renderCaption() {
    if (translatedText === message.text) {
      return (
        <Text variant="caption" color="gray600">
          {time}
        </Text>
      );
    }
    if (translatedText === undefined) {
      return (
        <IconText icon={Languages} variant="caption">
          {t('message.translationUnavailable', { time })}
        </IconText>
      );
    }
    return (
      <Row gap="sm" isWrapping>
        <IconText icon={Languages} variant="caption">
          {isOriginalShown ? time : t('message.translated', { time })}
        </IconText>
        <TextLink
          label={t(isOriginalShown ? 'message.showTranslation' : 'message.showOriginal')}
          variant="caption"
          color="blue700"
          isInline
          onPress={() => setIsOriginalShown(!isOriginalShown)}
        />
      </Row>
    );
  }

  function openBlockSheet() {
    if (!message.senderId) return;
    onOpenSheet({ name: 'block', user: { id: message.senderId, displayName: message.senderName } });
  }

  return (
    <>
      {isSenderShown && (
        <Text variant="caption" weight="bold" color="gray700" numberOfLines={1}>
          {getSenderName(message)}
        </Text>
      )}
      <MessageWarning
        message={message}
        onReport={() =>
          onOpenSheet({ name: 'report', targetType: 'message', targetId: message.id })
        }
        onBlock={openBlockSheet}
      />
      <MessageBubble
        kind={message.kind}
        text={text}
        listing={message.listing}
        isOwn={false}
        onOpenOptions={() =>
          onOpenSheet({ name: 'message', id: message.id, text, state: 'received' })
        }
      />
      {renderCaption()}
    </>
  );
}
