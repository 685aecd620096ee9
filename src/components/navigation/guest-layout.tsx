import { Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '@/components/navigation/screen-options';

export function GuestLayout() {
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
