import { overrideApiFields } from '../support/api-simulation';
import { allowConsoleMessage } from '../support/console-problems';
import { saveScreenshot, saveWhenVisible, SCREEN_VARIANTS } from '../support/screenshots';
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

test('crash', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/profile', {
    async beforeLoad(newPage) {
      allowConsoleMessage(newPage, { text: /TypeError: Cannot read properties of undefined/ });
      await overrideApiFields(newPage, '/me', { role: 'unknown' });
    },
  });

  await saveWhenVisible(page, /couldn’t show this screen/, 'errors/crash');
});

test('not found', async ({ openApp }) => {
  const page = await openApp(null, '/no-such-screen');

  await expect(page.getByRole('heading')).toBeVisible();
  await saveScreenshot(page, 'errors/not-found');
});
