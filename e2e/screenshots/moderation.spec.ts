import { listModerationQueue } from '@/api/generated';

import { expectNoSeriousAxeViolations } from '../support/accessibility';
import { openQueueItem } from '../support/moderation';
import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin } from '../support/users';

test('queue, evidence and decisions', async ({ openApp }) => {
  test.slow();
  const page = await openApp(getTestLogin('moderator'), '/queue');
  await expect(page.getByTestId('queue-card').first()).toBeVisible();
  await saveScreenshot(page, 'moderation/queue');

  for (const [name, tabName, text, buttonName] of [
    ['listing-report', 'Reports', 'Loft room near the beach', 'Approve report'],
    ['message-report', 'Reports', 'Alex Reid', 'Reject report'],
    ['identity', 'IDs', 'Dewi Putri', 'Reject ID'],
    ['video', 'Videos', 'Cosy single near the shops', 'Approve video'],
    ['held-listing', 'Listings', 'Luxury room at a bargain price', 'Reject listing'],
  ] as const) {
    await openQueueItem(page, tabName, text);
    await saveScreenshot(page, `moderation/${name}`);
    if (name === 'listing-report') await expectNoSeriousAxeViolations(page);
    await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByRole('button', { name: 'Confirm' })).toBeInViewport();
    await saveScreenshot(page, `moderation/${name}-decision`);
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('audit trail and suspended members', async ({ openApp }) => {
  const page = await openApp(getTestLogin('moderator'), '/queue');

  await page.getByRole('button', { name: 'Moderator tools' }).click();
  await saveScreenshot(page, 'moderation/tools');
  await page.getByRole('button', { name: 'Audit trail' }).click();
  await expect(page.getByText('Grace Okafor').first()).toBeVisible();
  await saveScreenshot(page, 'moderation/audit');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Moderator tools' }).click();
  await page.getByRole('button', { name: 'Suspended members' }).click();
  await expect(page.getByText('Jordan Blake')).toBeVisible();
  await saveScreenshot(page, 'moderation/suspended');
  await page.getByRole('button', { name: 'Lift suspension' }).last().click();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeInViewport();
  await saveScreenshot(page, 'moderation/suspended-lift');
});

test('report sheet', async ({ openApp }) => {
  const { client } = getTestLogin('moderator');
  const { data } = await listModerationQueue({ client, query: { kind: 'report' } });
  const page = await openApp(getTestLogin('student'), `/listings/${data.items[0]?.listing?.id}`);

  await page.getByText('Report this listing').click();
  await expect(page.getByRole('button', { name: 'Send report' })).toBeInViewport();
  await saveScreenshot(page, 'moderation/report-sheet');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose a reason.')).toBeVisible();
  await saveScreenshot(page, 'moderation/report-sheet-invalid');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`variant: ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('moderator'), '/queue', options);
    const card = page.getByTestId('queue-card').first();

    await expect(card).toBeVisible();
    await saveScreenshot(page, `moderation/queue-${name}`);
    await card.getByRole('button').last().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await saveScreenshot(page, `moderation/decision-${name}`);
  });
}
