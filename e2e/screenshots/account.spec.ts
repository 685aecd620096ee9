import { overrideApiFields } from '../support/api-simulation';
import { saveScreenshot, saveWhenVisible, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { createPhone, getTestLogin, registerUser } from '../support/users';

test('account: profile and settings', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/profile');
  await expect(page.getByText('Student · UNSW Kensington')).toBeVisible();
  await saveScreenshot(page, 'account/profile');

  for (const [name, label] of Object.entries({
    edit: 'Edit profile',
    phone: 'Phone number',
    safety: 'Safety tips',
    privacy: 'Your data',
  })) {
    await page.getByRole('button', { name: label }).click();
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await saveScreenshot(page, `account/${name}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page.getByRole('button', { name: 'Sign out' }).click();
  await saveWhenVisible(page, 'Sign out of Verandah?', 'account/sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await saveScreenshot(page, 'account/delete');
});

test('account: phone change code', async ({ openApp }) => {
  const page = await openApp(await registerUser(), '/settings/phone');
  await page.getByRole('textbox').fill(createPhone());
  await page.getByRole('button', { name: 'Send code' }).click();
  await saveWhenVisible(page, 'Enter your code', 'account/phone-code');
});

test('account: suspended', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/', {
    beforeLoad: (newPage) => overrideApiFields(newPage, '/me', { isSuspended: true }),
  });
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await saveScreenshot(page, 'account/suspended');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`account: profile, ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/profile', options);
    await expect(page.getByRole('heading', { name: 'Linh Tran' })).toBeVisible();
    await saveScreenshot(page, `account/profile-${name}`);
  });
}
