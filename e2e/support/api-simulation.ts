import type { Page, Route } from '@playwright/test';

import type { Problem } from '@/api/generated';

import { allowConsoleMessage } from './console-problems';
import { API_URL } from './servers';

export type SimulatedState = 'loading' | 'error' | 'offline' | 'empty';

const SERVER_PROBLEM: Problem = {
  title: 'Service Unavailable',
  status: 503,
  code: 'internal_error',
  detail: 'simulated failure',
  parameters: {},
  errors: [],
};

const STATE_HANDLERS: Record<SimulatedState, (route: Route) => unknown> = {
  loading: () => {},
  error: (route) => route.fulfill({ status: SERVER_PROBLEM.status, json: SERVER_PROBLEM }),
  offline: (route) => route.abort('internetdisconnected'),
  empty: (route) => route.fulfill({ json: { items: [], nextCursor: null, totalCount: 0 } }),
};

/** Matches an OpenAPI path, such as `/listings/{id}`, with any query. */
export function matchApiPath(apiPath: string): RegExp {
  return new RegExp(`^${API_URL}${apiPath.replace(/{\w+}/g, '[^/?]+')}(\\?|$)`);
}

/** Chromium logs an error for each response with a 4xx or 5xx status, even one that the app handles. */
export function allowErrorResponse(page: Page, apiPath: string, status: number): void {
  allowConsoleMessage(page, {
    text: new RegExp(`^Failed to load resource: .* status of ${status} `),
    url: matchApiPath(apiPath),
  });
}

export async function simulateApiState(page: Page, apiPath: string, state: SimulatedState) {
  if (state === 'error') allowErrorResponse(page, apiPath, SERVER_PROBLEM.status);
  await page.route(matchApiPath(apiPath), STATE_HANDLERS[state]);
}

/** Replaces fields of the real server's responses. */
export async function overrideApiFields(page: Page, apiPath: string, fields: object) {
  await page.route(matchApiPath(apiPath), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
