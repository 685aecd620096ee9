import { randomInt } from 'node:crypto';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { createListingThread, getMessageRows, sendMessage } from './support/chat';
import { chooseFiles, createPhotoFile, fillBasics, WALKTHROUGH_VIDEO_PATH } from './support/editor';
import { approveQueueItem } from './support/moderation';
import { getListingCards } from './support/search';
import { expect, test } from './support/test';
import { getTestLogin, registerUser } from './support/users';
import { submitIdPhotos } from './support/verification';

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

test('a new host verifies and posts a room, and a student finds it with its badge', async ({
  openApp,
}) => {
  test.slow();
  const suffix = String.fromCharCode(...Array.from({ length: 6 }, () => randomInt(97, 123)));
  const displayName = `Noor ${suffix}`;
  const title = `Bright room ${suffix}`;
  const host = await registerUser({ role: 'host', displayName, isVerified: false });
  const hostPage = await openApp(host, '/verification');
  const openQueue = () => openApp(getTestLogin('moderator'), '/queue');

  await test.step('the host submits an ID and a moderator approves it', async () => {
    await submitIdPhotos(hostPage);
    await expect(hostPage.getByTestId('id-step')).toContainText('In review');
    await approveQueueItem(await openQueue(), 'IDs', displayName);
  });

  await test.step('the host posts a room in four steps', async () => {
    await hostPage.goto('/dashboard');
    await hostPage.getByRole('button', { name: 'New listing' }).click();
    await fillBasics(hostPage, title, '1,200');
    await hostPage.getByRole('button', { name: 'Next: Inclusions' }).click();
    await hostPage.getByRole('checkbox', { name: 'No smoking' }).click();
    await hostPage.getByRole('button', { name: 'Next: Photos' }).click();
    await chooseFiles(hostPage, 'Add photos', [createPhotoFile(), createPhotoFile()]);
    await expect(hostPage.getByRole('button', { name: 'Photo 2', exact: true })).toBeVisible();
    await chooseFiles(hostPage, 'Add a video', WALKTHROUGH_VIDEO_PATH);
    await hostPage.getByRole('checkbox', { name: /I filmed/ }).click();
    await expectNoSeriousAxeViolations(hostPage);
    await hostPage.getByRole('button', { name: 'Next: Address' }).click();
    await hostPage.getByRole('textbox', { name: 'Street address' }).fill('14 Wattlebird Lane');
    await hostPage.getByRole('button', { name: 'Publish listing' }).click();
    await expect(hostPage.getByText('Your room is live')).toBeVisible();
    await hostPage.getByRole('button', { name: 'Done' }).click();
    await expect(hostPage.getByTestId('host-listing')).toContainText('Video in review');
  });

  await test.step('a moderator approves the video', async () => {
    await approveQueueItem(await openQueue(), 'Videos', title);
  });

  await test.step('a student finds the room with its badge', async () => {
    const studentPage = await openApp(await registerUser(), '/search');
    await studentPage.getByRole('button', { name: /^Sort by/ }).click();
    await studentPage.getByRole('radio', { name: 'Newest first' }).click();
    await expect(getListingCards(studentPage).filter({ hasText: title })).toContainText('Verified');
  });
});
