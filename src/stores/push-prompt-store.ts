import { createUserStore } from '@/stores/user-store';

/** Android allows another prompt after a refusal, so the permission alone does not show that the app has asked. */
export const usePushPromptStore = createUserStore<{ hasPrompted: boolean }>('push-prompt', () => ({
  hasPrompted: false,
}));
