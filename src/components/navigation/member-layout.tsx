import { Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '@/components/navigation/screen-options';

export function MemberLayout() {
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="index" options={{ animation: 'none' }} />
      <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
    </Stack>
  );
}
