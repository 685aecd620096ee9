import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { Language } from '@/api/generated';

import { overrideApiFields, simulateApiState, type SimulatedState } from './api-simulation';
import { recordConsoleProblems } from './console-problems';
import { PREVIEW_URL } from './servers';
import type { TestUser } from './users';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_SAFE_AREA_INSETS = { top: 20, bottom: 0 };

type OpenAppOptions = BrowserContextOptions & {
  /** Shows the app in this language without changing the account. */
  language?: Language;
  /** Forces the state of API paths: `{ '/listings': 'loading' }`. */
  apiStates?: Record<string, SimulatedState>;
  deniedPermissions?: ('camera' | 'notifications')[];
  beforeLoad?: (page: Page) => Promise<unknown>;
};

/** Opens the app on a separate device, signed in as `user`, or signed out for null. */
export type OpenApp = (
  user: TestUser | null,
  path?: string,
  options?: OpenAppOptions,
) => Promise<Page>;

function createStorageState(
  user: TestUser | null,
  { language, deniedPermissions = [] }: OpenAppOptions,
) {
  const device = {
    state: { language: language ?? null, userId: user?.user.id ?? null },
    version: 0,
  };
  const localStorage = [
    { name: 'device', value: JSON.stringify(device) },
    ...(user ? [{ name: 'session-token', value: user.token }] : []),
    ...deniedPermissions.map((name) => ({ name: `permission:${name}`, value: 'denied' })),
  ];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

async function emulateSafeArea(page: Page): Promise<void> {
  const isSmall = page.viewportSize()?.height === SMALL_VIEWPORT.height;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isSmall ? SMALL_SAFE_AREA_INSETS : SAFE_AREA_INSETS,
  });
}

export const test = baseTest.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provideFixture(async (user, path = '/', options = {}) => {
      const {
        language,
        apiStates = {},
        deniedPermissions,
        beforeLoad,
        ...contextOptions
      } = options;
      const storageState = createStorageState(user, { language, deniedPermissions });
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      recordConsoleProblems(context, consoleProblems);

      const page = await context.newPage();
      await emulateSafeArea(page);
      if (user && language) await overrideApiFields(page, '/me', { language });
      for (const [apiPath, state] of Object.entries(apiStates)) {
        await simulateApiState(page, apiPath, state);
      }
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    for (const context of contexts) {
      await Promise.all(
        context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })),
      );
      await context.close();
    }
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
