import type { PushData } from '@/api/generated';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { causeReceiptNotification } from './support/notifications';
import { expect, test } from './support/test';
import { registerUser, type TestUser } from './support/users';

async function findPushData({ client }: TestUser, targetId: string) {
  const { data: pushes } = await client.instance.get<{ data: PushData }[]>('/dev/push');
  return pushes.find((push) => push.data.targetId === targetId)?.data;
}

test('with push denied, a notification raises the badge and opens its screen', async ({
  openApp,
}) => {
  const student = await registerUser();
  const page = await openApp(student, '/search', { deniedPermissions: ['notifications'] });
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  const receiptId = await causeReceiptNotification(student);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByText('Alerts are off on this phone')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', { name: /^Unread, Your receipt/ }).click();

  await expect(page).toHaveURL(`/bond/receipts/${receiptId}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Your receipt/ })).toBeVisible();
  expect(await findPushData(student, receiptId)).toBeUndefined();
});

test('a push that launches the app opens its screen above the home tab', async ({ openApp }) => {
  const student = await registerUser();
  const page = await openApp(student, '/');
  await page.waitForResponse(
    (response) =>
      response.url().endsWith('/me/device-token') && response.request().method() === 'PUT',
  );
  const receiptId = await causeReceiptNotification(student);
  await expect.poll(() => findPushData(student, receiptId)).toBeDefined();

  const pushData = JSON.stringify(await findPushData(student, receiptId));
  await page.evaluate((data) => localStorage.setItem('launch-notification', data), pushData);
  await page.goto('/');

  await expect(page).toHaveURL(`/bond/receipts/${receiptId}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
