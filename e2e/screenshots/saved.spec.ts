import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

for (const { name, options } of [{ name: 'default', options: {} }, ...SCREEN_VARIANTS]) {
  test(`saved: populated, ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/saved', options);
    const checkboxes = page.getByTestId('saved-listing').getByRole('checkbox');
    await expect(checkboxes).toHaveCount(3);
    await saveScreenshot(page, `saved/rooms-${name}`);

    for (const checkbox of await checkboxes.all()) await checkbox.click();
    await page.getByRole('button', { name: /3/ }).last().click();
    await expect(page.getByLabel(/^Coogee, /).first()).toBeVisible();
    await saveScreenshot(page, `saved/compare-${name}`);
  });
}

test('saved: alerts', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/saved');
  await page.getByText('Alerts', { exact: true }).click();
  await expect(page.getByText('Up to $350')).toBeVisible();
  await saveScreenshot(page, 'saved/alerts');

  await page.getByRole('button', { name: 'Show rooms' }).click();
  await expect(page.getByText('Alert is on · Turn off')).toBeVisible();
  await saveScreenshot(page, 'saved/search-with-alert');
});

test('saved: empty', async ({ openApp }) => {
  const page = await openApp(await registerUser(), '/saved');
  await expect(page.getByText('No saved rooms yet')).toBeVisible();
  await saveScreenshot(page, 'saved/rooms-empty');

  await page.getByText('Alerts', { exact: true }).click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await saveScreenshot(page, 'saved/alerts-empty');
});
