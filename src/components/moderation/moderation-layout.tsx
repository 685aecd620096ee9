import { Redirect, Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '@/components/navigation/screen-options';
import { useCurrentUser } from '@/queries/use-current-user';

export function ModerationLayout() {
  const { role } = useCurrentUser();

  if (role !== 'moderator') return <Redirect href="/" />;
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
