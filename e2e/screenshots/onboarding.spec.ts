import { allowErrorResponse } from '../support/api-simulation';
import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { createPhone, readCode } from '../support/users';

for (const { name, options } of [{ name: 'default', options: {} }, ...SCREEN_VARIANTS]) {
  test(`onboarding: ${name}`, async ({ openApp }) => {
    const phone = createPhone();
    const page = await openApp(null, '/', options);
    const input = page.getByRole('textbox');
    const lastButton = page.getByRole('button').last();

    await input.fill(phone);
    await saveScreenshot(page, `onboarding/welcome-${name}`);
    await lastButton.click();
    await expect(page).toHaveURL(/sms-code/);
    await saveScreenshot(page, `onboarding/code-${name}`);
    await input.fill(await readCode('sms', phone));
    await expect(page).toHaveURL('/onboarding');
    await saveScreenshot(page, `onboarding/preferences-${name}`);
    await lastButton.click();
    await lastButton.click();
    await saveScreenshot(page, `onboarding/details-errors-${name}`);
  });
}

test('onboarding: sheets and errors', async ({ openApp }) => {
  const page = await openApp(null);
  allowErrorResponse(page, '/auth/phone', 422);
  allowErrorResponse(page, '/auth/verify', 422);

  await page.getByRole('button', { name: 'Language: English' }).click();
  await saveScreenshot(page, 'onboarding/language-sheet');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: /Country code/ }).click();
  await saveScreenshot(page, 'onboarding/country-sheet');
  await page.getByRole('radio', { name: 'Australia (+61)' }).click();

  await page.getByLabel('Mobile number').fill('491 570');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'onboarding/welcome-invalid-number');

  await page.getByLabel('Mobile number').fill(createPhone());
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'onboarding/code-incorrect');
});
