import { expectNoSeriousAxeViolations } from './support/accessibility';
import { createListingThread, getMessageRows, sendMessage } from './support/chat';
import { fillBasics } from './support/editor';
import { expect, test } from './support/test';
import { registerUser } from './support/users';

test('acceptance 3: a bond of 1300 on a rent of 300 in NSW is blocked', async ({ openApp }) => {
  const capMessage = 'The bond can’t be more than $1,200 (4 weeks’ rent).';
  const page = await openApp(await registerUser({ role: 'host' }), '/dashboard');
  await page.getByRole('button', { name: 'New listing' }).click();
  await fillBasics(page, 'Bright room near campus', '1300');

  await page.getByRole('button', { name: 'Next: Inclusions' }).click();
  await expect(page.getByText(capMessage)).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('tab', { name: 'Address' }).click();
  await page.getByRole('button', { name: 'Publish listing' }).click();
  await expect(page.getByText('Step 1 of 4', { exact: true })).toBeVisible();
  await expect(page.getByText(capMessage)).toBeInViewport();
});

test('marking a room as filled tells a waiting student', async ({ openApp }) => {
  const { host, student, threadPath } = await createListingThread();
  const studentPage = await openApp(student, threadPath);
  await sendMessage(studentPage, 'Is the room still available?');
  await expect(getMessageRows(studentPage)).toHaveCount(1);

  const hostPage = await openApp(host, '/dashboard');
  const listingCard = hostPage.getByTestId('host-listing');
  await expect(listingCard).toContainText('1 enquiry · 1 unread');
  await expectNoSeriousAxeViolations(hostPage);
  await listingCard.getByRole('button', { name: /^Manage / }).click();
  await hostPage.getByRole('button', { name: 'Mark as taken' }).click();
  await hostPage
    .getByRole('dialog', { name: 'Is this room taken?' })
    .getByRole('button', { name: 'Mark as taken' })
    .click();
  await expect(listingCard).toContainText('Taken');

  await studentPage.goto('/notifications');
  await expect(studentPage.getByText('This room is taken')).toBeVisible();
});
