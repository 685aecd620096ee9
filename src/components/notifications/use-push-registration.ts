import { useEffect } from 'react';

import { useAdapters } from '@/adapters/adapters-context';
import { useCurrentUser } from '@/queries/use-current-user';
import {
  usePushPermission,
  useRegisterDeviceToken,
  useRequestPushPermission,
} from '@/queries/use-push';
import { usePushPromptStore } from '@/stores/push-prompt-store';
import { useStoreHydration } from '@/stores/user-store';

/**
 * Registers the device for push. The system prompt is shown once, when the
 * user has submitted an ID and has a decision or a reply to expect.
 */
export function usePushRegistration() {
  const { notifications } = useAdapters();
  const hasSubmittedId = useCurrentUser().idStatus !== 'none';
  const permission = usePushPermission();
  const isHydrated = useStoreHydration(usePushPromptStore);
  const hasPrompted = usePushPromptStore((state) => state.hasPrompted);
  const { mutate: requestPermission } = useRequestPushPermission();
  const { mutate: registerToken } = useRegisterDeviceToken();

  const shouldPrompt =
    isHydrated && !hasPrompted && hasSubmittedId && permission === 'undetermined';
  useEffect(() => {
    if (!shouldPrompt) return;

    usePushPromptStore.setState({ hasPrompted: true });
    requestPermission();
  }, [shouldPrompt, requestPermission]);

  useEffect(() => {
    if (permission !== 'granted') return;

    void notifications.getDeviceToken().then((deviceToken) => {
      if (deviceToken) registerToken(deviceToken);
    });
    return notifications.addTokenListener((deviceToken) => registerToken(deviceToken));
  }, [notifications, permission, registerToken]);
}
