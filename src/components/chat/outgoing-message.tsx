import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { getErrorCodeMessage } from '@/i18n/error-message';
import { useOutboxActions } from '@/queries/use-outbox';
import { isTransientFailure, type OutboxEntry } from '@/stores/outbox-store';
import { formatInstant } from '@/utils/dates';

import { MessageBubble } from './message-bubble';
import type { OpenThreadSheet } from './use-thread-sheets';

export function SentMessage({
  message,
  onOpenSheet,
}: {
  message: Message;
  onOpenSheet: OpenThreadSheet;
}) {
  const { t } = useTranslation('chat');
  const { id, kind, text, listing } = message;

  return (
    <>
      <MessageBubble
        kind={kind}
        text={text}
        listing={listing}
        isOwn
        onOpenOptions={() => onOpenSheet({ name: 'message', id, text, state: 'sent' })}
      />
      <Text variant="caption" color="gray600" align="right">
        {t('message.sent', { time: formatInstant(message.sentAt, 'time') })}
      </Text>
    </>
  );
}

export function UnsentMessage({
  entry,
  onOpenSheet,
}: {
  entry: OutboxEntry;
  onOpenSheet: OpenThreadSheet;
}) {
  const { t } = useTranslation('chat');
  const { resendMessage } = useOutboxActions();
  const { id, text, failure } = entry;

  function openOptions() {
    onOpenSheet({ name: 'message', id, text, state: failure ? 'failed' : 'sent' });
  }

  return (
    <>
      <MessageBubble
        kind="text"
        text={text || t('message.sharedRoom')}
        isOwn
        onOpenOptions={openOptions}
      />
      {failure ? (
        <Column align="flex-end" gap="xs" role="alert">
          {failure.code !== 'network_unreachable' && (
            <Text variant="caption" color="red700" align="right">
              {getErrorCodeMessage(failure.code, failure.parameters)}
            </Text>
          )}
          <TextLink
            variant="caption"
            color="red700"
            isInline
            {...(isTransientFailure(failure)
              ? { label: t('message.resend'), icon: RotateCw, onPress: () => resendMessage(id) }
              : { label: t('message.discard'), icon: Trash, onPress: openOptions })}
          />
        </Column>
      ) : (
        <Text variant="caption" color="gray600" align="right">
          {t('message.sending')}
        </Text>
      )}
    </>
  );
}
