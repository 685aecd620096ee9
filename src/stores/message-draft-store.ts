import { createUserStore } from '@/stores/user-store';

type MessageDraftState = { textByThreadId: Record<string, string> };

export const useMessageDraftStore = createUserStore<MessageDraftState>('message-drafts', () => ({
  textByThreadId: {},
}));

export function setMessageDraft(threadId: string, text: string): void {
  const textByThreadId = { ...useMessageDraftStore.getState().textByThreadId, [threadId]: text };
  if (!text) delete textByThreadId[threadId];
  useMessageDraftStore.setState({ textByThreadId });
}
