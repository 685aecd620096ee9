import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { listGroups, listRoommates } from '@/api/generated';

import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

async function saveWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshot(page, `roommates/${name}`);
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).first().click();
}

async function getSeededPaths() {
  const { client } = getTestLogin('student');
  const { data: groups } = await listGroups({ client });
  const { data: roommates } = await listRoommates({ client });
  return {
    browse: '/roommates',
    editor: '/roommate-profile',
    member: `/members/${roommates.items[0]?.user.id}`,
    group: `/groups/${groups.items[0]?.id}`,
  };
}

test('teams, invitation and group', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/roommates');
  await saveWhenVisible(page, 'Invited you to a team', 'browse-teams');

  await page.getByRole('article', { name: 'Anisha Gurung' }).getByText('Invite to team').click();
  await saveWhenVisible(page, 'Start a new team', 'invite');
  await pressButton(page, 'Cancel');

  await pressButton(page, '3 of 6');
  await saveWhenVisible(page, 'Combined budget', 'group');
  await pressButton(page, 'Leave team');
  await saveWhenVisible(page, 'Leave this team?', 'group-leave');
});

test('browse, filters and editor of a new student', async ({ openApp }) => {
  const page = await openApp(await registerUser(), '/roommates', { deniedPermissions: ['camera'] });
  await saveWhenVisible(page, 'In common', 'browse');

  await pressButton(page, 'Filters');
  await saveWhenVisible(page, 'Budget from', 'filters');
  await page.getByRole('checkbox', { name: 'Early riser' }).click();
  await page.getByRole('checkbox', { name: 'Night owl' }).click();
  await pressButton(page, 'Show roommates');
  await saveWhenVisible(page, 'No roommates match', 'browse-no-match');

  await page.getByText('Publish your profile').click();
  await pressButton(page, 'Save profile');
  await saveWhenVisible(page, 'Choose at least one suburb', 'editor-errors');
  await pressButton(page, 'Add a photo');
  await page.getByText('Take a photo').click();
  await saveWhenVisible(page, 'Camera access is off', 'editor-camera-denied');
});

test('member, and a team with a pending invitation', async ({ openApp }) => {
  const page = await openApp(await registerUser(), (await getSeededPaths()).member);
  await saveWhenVisible(page, 'Phone verified', 'member');

  await pressButton(page, 'Invite to team');
  await pressButton(page, 'Send invitation');
  await pressButton(page, 'Invited');
  await saveWhenVisible(page, 'Waiting for a reply', 'group-pending');
});

test('unavailable member', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), `/members/${randomUUID()}`);
  await saveWhenVisible(page, 'This profile isn’t available', 'member-unavailable');
});

test('browse without profiles', async ({ openApp }) => {
  const page = await openApp(getTestLogin('unverifiedStudent'), '/roommates', {
    apiStates: { '/roommates': 'empty' },
  });
  await saveWhenVisible(page, 'No roommates yet', 'browse-empty');
});

const API_PATHS = {
  browse: '/roommates',
  editor: '/me/roommate-profile',
  member: '/members/{id}',
  group: '/groups/{id}',
};
const SCREEN_NAMES = ['browse', 'editor', 'member', 'group'] as const;
const STATE_TEXTS = { error: 'Something went wrong', offline: 'You’re offline' };

for (const screenName of SCREEN_NAMES) {
  for (const state of ['loading', 'error', 'offline'] as const) {
    test(`${screenName} in state ${state}`, async ({ openApp }) => {
      const path = (await getSeededPaths())[screenName];
      const page = await openApp(getTestLogin('student'), path, {
        apiStates: { [API_PATHS[screenName]]: state },
      });
      const content =
        state === 'loading' ? page.getByLabel('Loading') : page.getByText(STATE_TEXTS[state]);
      await expect(content.last()).toBeVisible();
      await saveScreenshot(page, `roommates/${screenName}-${state}`);
    });
  }
}

for (const { name, options } of SCREEN_VARIANTS) {
  test(`main screens, ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/roommates', options);
    await saveWhenVisible(page, 'Jiwoo Kim', `browse-teams-${name}`);

    const card = page.getByRole('article', { name: 'Anisha Gurung' });
    await card.scrollIntoViewIfNeeded();
    await saveScreenshot(page, `roommates/browse-${name}`);
    await card.getByRole('link').click();
    await saveWhenVisible(page, 'momo', `member-${name}`);

    await page.goBack();
    await pressButton(page, 'Priya Sharma, Camila Santos');
    await saveWhenVisible(page, '$340', `group-${name}`);
  });
}
