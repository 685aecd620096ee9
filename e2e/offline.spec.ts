import { expectNoSeriousAxeViolations } from './support/accessibility';
import { expect, test } from './support/test';
import { registerUser } from './support/users';

test('acceptance 10: Search shows the offline screen in airplane mode, and Retry loads the results', async ({
  openApp,
}) => {
  const page = await openApp(await registerUser({ isVerified: false }), '/verification');
  const offlineHeading = page.getByRole('heading', { name: 'You’re offline' });
  const browseButton = page.getByRole('button', { name: 'Browse rooms for now' });
  await expect(page.getByText('Photo ID')).toBeVisible();

  await page.context().setOffline(true);
  await browseButton.click();
  await expect(offlineHeading).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(offlineHeading).toBeHidden();
  await expect(page.getByText(/\d+ rooms/).first()).toBeVisible();
});
