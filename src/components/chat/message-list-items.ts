import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@/api/generated';
import type { OutboxEntry } from '@/stores/outbox-store';

export type MessageListItem = {
  content: Message | OutboxEntry;
  isFirstOfDay: boolean;
  isFirstOfSender: boolean;
};

export function isStoredMessage(content: Message | OutboxEntry): content is Message {
  return 'sequence' in content;
}

export function getMessageTime(content: Message | OutboxEntry): string {
  return isStoredMessage(content) ? content.sentAt : content.createdAt;
}

function getSenderId(content: Message | OutboxEntry) {
  return isStoredMessage(content) ? content.senderId : undefined;
}

/** Lists the stored messages, oldest first, and then the outbox entries that are not among them. */
export function createMessageListItems(
  messages: readonly Message[],
  entries: readonly OutboxEntry[],
  hasOlderMessages: boolean,
): MessageListItem[] {
  const storedIds = new Set(messages.map((message) => message.id));
  const contents = [...messages, ...entries.filter((entry) => !storedIds.has(entry.id))];

  return contents.map((content, index) => {
    const previous = contents[index - 1];
    // A label on the oldest loaded row would disappear with the next page and shift the list.
    if (!previous) return { content, isFirstOfDay: !hasOlderMessages, isFirstOfSender: true };

    const isFirstOfDay = !isSameDay(getMessageTime(previous), getMessageTime(content));
    const isFirstOfSender = isFirstOfDay || getSenderId(previous) !== getSenderId(content);
    return { content, isFirstOfDay, isFirstOfSender };
  });
}
