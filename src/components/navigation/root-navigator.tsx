import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/components/navigation/screen-options';
import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { Column } from '@/components/ui/stack';
import { useDeferredListingLink } from '@/hooks/use-deferred-listing-link';
import { useLanguageSynchronization } from '@/hooks/use-language-synchronization';
import { useCurrentUserQuery } from '@/queries/use-current-user';
import { useSessionStore } from '@/stores/session-store';

export function RootNavigator() {
  const isRestoring = useIsRestoring();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const userQuery = useCurrentUserQuery('always');
  const user = isSignedIn ? userQuery.data : undefined;
  useLanguageSynchronization(user);
  useDeferredListingLink();

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  if (isRestoring) return null;

  // The stack waits for the user, because a guard that is false discards a cold start's link.
  if (isSignedIn && !user) {
    return (
      <Column isFlexible justify="center">
        {userQuery.isError ? (
          <ErrorState error={userQuery.error} onRetry={userQuery.refetch} />
        ) : (
          <Spinner />
        )}
      </Column>
    );
  }

  return (
    <Stack screenOptions={{ ...STACK_SCREEN_OPTIONS, animation: 'fade' }}>
      <Stack.Protected guard={!user}>
        <Stack.Screen name="(guest)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.isSuspended === true}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={user?.isSuspended === false && !user.isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={user?.isSuspended === false && user.isOnboarded}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
    </Stack>
  );
}
