import { causeReceiptNotification } from '../support/notifications';
import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

test('list and settings', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/notifications');

  await expect(page.getByText('Mark all as read')).toBeVisible();
  await saveScreenshot(page, 'notifications/list');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch')).toHaveCount(5);
  await saveScreenshot(page, 'notifications/settings');
});

test('empty, before the permission is requested', async ({ openApp }) => {
  const page = await openApp(await registerUser({ isVerified: false }), '/notifications');

  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await expect(page.getByText('Turn on alerts')).toBeVisible();
  await saveScreenshot(page, 'notifications/list-empty');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`permission denied: ${name}`, async ({ openApp }) => {
    // The server writes the rows in the account's language.
    const student = await registerUser('language' in options ? options : {});
    await causeReceiptNotification(student);
    const page = await openApp(student, '/notifications', {
      ...options,
      deniedPermissions: ['notifications'],
    });

    // Back, settings, the permission link, "mark all" and the row.
    await expect(page.getByRole('button')).toHaveCount(5);
    await saveScreenshot(page, `notifications/list-denied-${name}`);
    await page.getByRole('button').nth(1).click();
    await expect(page.getByRole('switch')).toHaveCount(5);
    await saveScreenshot(page, `notifications/settings-denied-${name}`);
  });
}
