import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin } from '../support/users';

for (const { name, options } of [{ name: 'default', options: {} }, ...SCREEN_VARIANTS]) {
  test(`offline: ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/', {
      ...options,
      apiStates: { '/me': 'offline' },
    });

    await expect(page.getByRole('dialog')).toBeVisible();
    await saveScreenshot(page, `errors/offline-${name}`);
  });
}

test('not found', async ({ openApp }) => {
  const page = await openApp(null, '/no-such-screen');

  await expect(page.getByRole('heading')).toBeVisible();
  await saveScreenshot(page, 'errors/not-found');
});
