import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { listRoommates } from '@/api/generated';

import { allowErrorResponse } from '../support/api-simulation';
import { saveScreenshot, saveWhenVisible, SCREEN_VARIANTS } from '../support/screenshots';
import { test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).first().click();
}

test('teams, invitation and group', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/roommates');
  await saveWhenVisible(page, 'Invited you to a team', 'roommates/browse-teams');

  await page.getByRole('article', { name: 'Anisha Gurung' }).getByText('Invite to team').click();
  await saveWhenVisible(page, 'Start a new team', 'roommates/invite');
  await pressButton(page, 'Cancel');

  await pressButton(page, '3 of 6');
  await saveWhenVisible(page, 'Combined budget', 'roommates/group');
  await pressButton(page, 'Leave team');
  await saveWhenVisible(page, 'Leave this team?', 'roommates/group-leave');
});

test('browse, filters and editor of a new student', async ({ openApp }) => {
  const page = await openApp(await registerUser(), '/roommates', { deniedPermissions: ['camera'] });
  await saveWhenVisible(page, 'In common', 'roommates/browse');

  await pressButton(page, 'Filters');
  await saveWhenVisible(page, 'Budget from', 'roommates/filters');
  await page.getByRole('checkbox', { name: 'Early riser' }).click();
  await page.getByRole('checkbox', { name: 'Night owl' }).click();
  await pressButton(page, 'Show roommates');
  await saveWhenVisible(page, 'No roommates match', 'roommates/browse-no-match');

  await page.getByText('Publish your profile').click();
  await pressButton(page, 'Save profile');
  await saveWhenVisible(page, 'Choose at least one suburb', 'roommates/editor-errors');
  await pressButton(page, 'Add a photo');
  await page.getByText('Take a photo').click();
  await saveWhenVisible(page, 'Camera access is off', 'roommates/editor-camera-denied');
});

test('member, and a team with a pending invitation', async ({ openApp }) => {
  const { data } = await listRoommates({ client: getTestLogin('student').client });
  const page = await openApp(await registerUser(), `/members/${data.items[0]?.user.id}`);
  await saveWhenVisible(page, 'Phone verified', 'roommates/member');

  await pressButton(page, 'Invite to team');
  await pressButton(page, 'Send invitation');
  await pressButton(page, 'Invited');
  await saveWhenVisible(page, 'Waiting for a reply', 'roommates/group-pending');
});

test('editor with a profile', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/roommate-profile');
  await saveWhenVisible(page, 'Maximum budget', 'roommates/editor');
});

test('unavailable member', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), `/members/${randomUUID()}`, {
    beforeLoad: async (newPage) => allowErrorResponse(newPage, '/members/{id}', 404),
  });
  await saveWhenVisible(page, 'This profile isn’t available', 'roommates/member-unavailable');
});

test('browse without profiles', async ({ openApp }) => {
  const page = await openApp(getTestLogin('unverifiedStudent'), '/roommates', {
    apiStates: { '/roommates': 'empty' },
  });
  await saveWhenVisible(page, 'No roommates yet', 'roommates/browse-empty');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`main screens, ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/roommates', options);
    await saveWhenVisible(page, 'Jiwoo Kim', `roommates/browse-teams-${name}`);

    const card = page.getByRole('article', { name: 'Anisha Gurung' });
    await card.scrollIntoViewIfNeeded();
    await saveScreenshot(page, `roommates/browse-${name}`);
    await card.getByRole('link').click();
    await saveWhenVisible(page, 'momo', `roommates/member-${name}`);

    await page.goBack();
    await pressButton(page, 'Priya Sharma, Camila Santos');
    await saveWhenVisible(page, '$340', `roommates/group-${name}`);
  });
}
