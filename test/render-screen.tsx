import { QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersContext } from '@/adapters/adapters-context';
import type { User } from '@/api/generated';
import { AppFrame } from '@/components/navigation/app-frame';
import { i18n } from '@/i18n/i18n';
import { meKeys } from '@/queries/keys/me';
import { createQueryClient } from '@/queries/query-client';
import { setSessionToken } from '@/stores/session-store';
import { createFakeAdapters } from '@/test/fake-adapters';
import { createUser } from '@/test/fixtures/user';

type RenderScreenOptions = {
  /** A verified student by default; null is signed out. The app uses the user's language. */
  user?: User | null;
  adapters?: Partial<Adapters>;
  /** The screen's route file, such as `listings/[id]`. */
  route?: string;
  /** The URL to open, such as `/listings/42`. */
  url?: string;
};

/** Runs the timers and promises that are due, which delivers mocked responses. */
export async function flushUpdates(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders `element` as a route inside the app's providers, with fake timers. Every other route is
 * empty, so `getPathname()` shows where the screen navigated.
 */
export function renderScreen(
  element: ReactElement,
  {
    user = createUser(),
    adapters: overrides,
    route = 'subject',
    url = `/${route}`,
  }: RenderScreenOptions = {},
) {
  jest.useFakeTimers();
  const adapters = createFakeAdapters(overrides);
  const queryClient = createQueryClient();
  if (user) {
    queryClient.setQueryData(meKeys.current, user);
    setSessionToken('session-token');
    void i18n.changeLanguage(user.language);
  }

  function TestLayout() {
    return (
      <AdaptersContext value={adapters}>
        <QueryClientProvider client={queryClient}>
          <AppFrame>
            <Stack screenOptions={{ headerShown: false }} />
          </AppFrame>
        </QueryClientProvider>
      </AdaptersContext>
    );
  }

  const routes = {
    _layout: TestLayout,
    index: () => null,
    '[...path]': () => null,
    [route]: () => element,
  };
  const { getPathname, getSearchParams, unmount } = renderRouter(routes, { initialUrl: url });
  return { adapters, queryClient, getPathname, getSearchParams, unmount };
}
