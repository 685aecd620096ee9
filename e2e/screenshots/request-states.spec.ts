import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import { listThreads } from '@/api/generated';

import type { TestLoginName } from '../../dev/test-logins';
import { matchApiPath, simulateApiState } from '../support/api-simulation';
import { saveScreenshot, saveWhenVisible } from '../support/screenshots';
import { findSeededListing } from '../support/search';
import { expect, test } from '../support/test';
import { getTestLogin } from '../support/users';

type Screen = {
  /** Defaults to the student. */
  login?: TestLoginName;
  path: string;
  apiPath: string;
  /** The control that starts the request, if opening `path` does not. */
  triggerText?: string;
  emptyText?: string;
};

const SCREENS: Record<string, Screen> = {
  'search/list': { path: '/search', apiPath: '/listings', emptyText: 'No rooms here yet' },
  'search/campus-picker': { path: '/profile', apiPath: '/campuses', triggerText: 'Campus' },
  'search/suburb-picker': { path: '/search', apiPath: '/suburbs', triggerText: 'Search a suburb' },
  'listing/top': { path: '/listings/{listing}', apiPath: '/listings/{id}' },
  'verification/steps': {
    login: 'unverifiedStudent',
    path: '/verification',
    apiPath: '/verify/id',
  },
  'chat/list': { path: '/chats', apiPath: '/threads', emptyText: 'No chats yet' },
  'chat/thread': { path: '/threads/{thread}', apiPath: '/threads/{id}/messages' },
  'chat/blocked': { path: '/settings/blocked', apiPath: '/blocks', emptyText: 'No one is blocked' },
  'bond/guide': { path: '/bond', apiPath: '/bond/rules' },
  'bond/history': {
    path: '/bond/receipts',
    apiPath: '/bond/receipts',
    emptyText: 'No receipt checks yet',
  },
  'bond/result': { path: '/bond/receipts/{id}', apiPath: '/bond/receipts/{id}' },
  'bond/form': { path: '/bond/receipts/new', apiPath: '/bond/listings' },
  'bond/editor': { login: 'moderator', path: '/bond/rules/VIC', apiPath: '/bond/rules' },
  'notifications/list': { path: '/notifications', apiPath: '/notifications' },
  'notifications/settings': {
    path: '/settings/notifications',
    apiPath: '/me/notification-settings',
  },
  'inspections/list': { path: '/inspections', apiPath: '/inspections' },
  'inspections/slots': {
    login: 'host',
    path: '/listings/{listing}/slots',
    apiPath: '/host/listings/{id}/slots',
  },
  'inspections/request': {
    path: '/listings/{listing}',
    apiPath: '/listings/{id}/slots',
    triggerText: 'Request inspection',
  },
  'saved/rooms': { path: '/saved', apiPath: '/saved/listings' },
  'saved/compare': { path: '/saved/compare?ids={id}', apiPath: '/listings/{id}' },
  'saved/alerts': { path: '/saved', apiPath: '/saved/searches', triggerText: 'Alerts' },
  'roommates/browse': { path: '/roommates', apiPath: '/roommates' },
  'roommates/editor': { path: '/roommate-profile', apiPath: '/me/roommate-profile' },
  'roommates/member': { path: '/members/{id}', apiPath: '/members/{id}' },
  'roommates/group': { path: '/groups/{id}', apiPath: '/groups/{id}' },
  'dashboard/listings': { login: 'host', path: '/dashboard', apiPath: '/host/listings' },
  'editor/form': {
    login: 'host',
    path: '/listings/{listing}/edit',
    apiPath: '/host/listings/{id}',
  },
  'moderation/queue': {
    login: 'moderator',
    path: '/queue',
    apiPath: '/moderation/queue',
    emptyText: 'The queue is clear',
  },
  'moderation/audit': {
    login: 'moderator',
    path: '/moderation/audit',
    apiPath: '/moderation/decisions',
    emptyText: 'No decisions yet',
  },
  'moderation/suspended': {
    login: 'moderator',
    path: '/moderation/suspended',
    apiPath: '/moderation/suspensions',
    emptyText: 'No one is suspended',
  },
  'moderation/evidence': {
    login: 'moderator',
    path: '/moderation/report/{id}',
    apiPath: '/moderation/queue/{kind}/{id}',
  },
};

/** `{listing}` and `{thread}` become seeded IDs. `{id}` is never sent to the server. */
async function resolvePath(path: string): Promise<string> {
  const student = getTestLogin('student');
  const listing = await findSeededListing(student);
  const { data: threads } = await listThreads({ client: student.client });
  return path
    .replace('{listing}', listing.id)
    .replace('{thread}', `${threads.items[0]?.id}`)
    .replace('{id}', randomUUID());
}

for (const [name, screen] of Object.entries(SCREENS)) {
  const { login = 'student', path, apiPath, triggerText, emptyText } = screen;

  test(`request states: ${name}`, async ({ openApp }) => {
    const pendingRoutes: Route[] = [];
    let isLoading = true;
    const page = await openApp(getTestLogin(login), await resolvePath(path), {
      apiStates: { [apiPath]: 'offline' },
      beforeLoad: (newPage) =>
        newPage.route(matchApiPath(apiPath), (route) =>
          isLoading ? pendingRoutes.push(route) : route.fallback(),
        ),
    });
    const retryButton = page.getByRole('button', { name: 'Try again' }).first();
    if (triggerText) await page.getByText(triggerText, { exact: true }).click();
    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    await expect(page.getByLabel('Loading').last()).toBeVisible();
    await saveScreenshot(page, `${name}-loading`);

    isLoading = false;
    await Promise.all(pendingRoutes.map((route) => route.fallback()));
    const offlineScreen = page.getByRole('dialog', { name: 'You’re offline' });
    // The offline screen opens for every query that is not marked `isBackground`.
    await page.addLocatorHandler(offlineScreen, () =>
      offlineScreen.getByRole('button', { name: 'Close' }).click(),
    );
    await retryButton.click({ trial: true });
    await saveScreenshot(page, `${name}-offline`);

    await simulateApiState(page, apiPath, 'error');
    await retryButton.click();
    await saveWhenVisible(page, /on our side/, `${name}-error`);

    if (!emptyText) return;
    await simulateApiState(page, apiPath, 'empty');
    await retryButton.click();
    await saveWhenVisible(page, emptyText, `${name}-empty`);
  });
}
