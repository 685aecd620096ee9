import { randomUUID } from 'node:crypto';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { createLiveListing } from './support/listings';
import { findQueueCard } from './support/moderation';
import { expect, test } from './support/test';
import { getTestLogin, registerUser } from './support/users';

test('acceptance 12: a reported listing appears in the Moderation Queue as open', async ({
  openApp,
}) => {
  const title = `Garden room ${randomUUID().replace(/[^a-f]/g, '')}`;
  const listing = await createLiveListing(await registerUser({ role: 'host' }), { title });
  const reporter = await registerUser({ isVerified: false });

  const reporterPage = await openApp(reporter, `/listings/${listing.id}`);
  await reporterPage.getByText('Report this listing').click();
  await reporterPage.getByRole('radio', { name: /Fake or misleading/ }).click();
  await reporterPage.getByLabel('What happened? (optional)').fill('These photos are from a hotel.');
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await expect(reporterPage.getByText('Report sent.')).toBeVisible();

  const page = await openApp(getTestLogin('moderator'), '/queue');
  const card = await findQueueCard(page, 'Reports', title);
  await expect(card.getByText('Open', { exact: true })).toBeVisible();
  await expect(card).toContainText('These photos are from a hotel.');
  await expectNoSeriousAxeViolations(page);

  await test.step('removing the listing closes the report and tells the reporter', async () => {
    await card.getByRole('button', { name: 'Approve report' }).click();
    await page.getByRole('radio', { name: /Remove the listing/ }).click();
    await page.getByRole('radio', { name: 'The details are false or misleading.' }).click();
    await page.getByRole('button', { name: 'Confirm' }).click();
    await expect(page.getByRole('heading', { name: 'Moderation Queue' })).toBeVisible();
    await expect(card).toHaveCount(0);

    const notificationsPage = await openApp(reporter, '/notifications');
    await expect(notificationsPage.getByText('We reviewed your report')).toBeVisible();
  });
});
