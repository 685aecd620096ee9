import { Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '@/components/navigation/screen-options';
import { PushNotificationHandler } from '@/components/notifications/push-notification-handler';
import { VerificationSheetHost } from '@/components/verification/verification-sheet-host';
import { SocketProvider } from '@/providers/socket-provider';

export function MemberLayout() {
  return (
    <SocketProvider>
      <Stack screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack>
      <PushNotificationHandler />
      <VerificationSheetHost />
    </SocketProvider>
  );
}
