import { listMessages } from '@/api/generated';
import { createMessage } from '@/test/fixtures/chat';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { matchApiPath } from './support/api-simulation';
import { createListingThread, getMessageRows, overrideMessages, sendMessage } from './support/chat';
import { ENGINE_SENTENCE } from './support/libretranslate';
import { createLiveListing } from './support/listings';
import { findSeededListing } from './support/search';
import { expect, test } from './support/test';
import { registerUser } from './support/users';

const BOND_REQUEST = 'Please transfer the bond today before the viewing';
const MAX_MOUNTED_ROW_COUNT = 50;

test('acceptance 2: Message host prompts an unverified student to verify their ID', async ({
  openApp,
}) => {
  const student = await registerUser({ isVerified: false });
  const page = await openApp(student, `/listings/${(await findSeededListing(student)).id}`);

  await page.getByRole('button', { name: 'Message host' }).click();

  await expect(page.getByRole('dialog', { name: 'Verify your ID first' })).toBeVisible();
});

test('acceptance 6: an English host reads a Vietnamese message and its original', async ({
  openApp,
}) => {
  const host = await registerUser({ role: 'host' });
  const student = await registerUser({ displayName: 'Minh Pham', language: 'vi' });
  const listing = await createLiveListing(host);
  const hostPage = await openApp(host, '/chats');
  await expect(hostPage.getByText('No chats yet')).toBeVisible();
  const studentPage = await openApp(student, `/listings/${listing.id}`);

  await studentPage.getByRole('button', { name: 'Nhắn chủ nhà' }).click();
  await sendMessage(studentPage, 'Xin chào');

  const threadRow = hostPage.getByRole('button', { name: /Minh Pham.*Unread messages: 1/ });
  await expect(threadRow).toBeVisible();
  await expectNoSeriousAxeViolations(hostPage);
  await threadRow.click();
  await expect(getMessageRows(hostPage)).toContainText('Hello');
  await hostPage.getByRole('button', { name: 'Show original' }).click();
  await expect(getMessageRows(hostPage)).toContainText('Xin chào');
});

test('acceptance 7: a bond request is delivered under a scam banner', async ({ openApp }) => {
  const { host, student, threadPath } = await createListingThread();
  const studentPage = await openApp(student, threadPath);
  await studentPage.getByRole('button', { name: 'When can I see the room?' }).click();
  const hostPage = await openApp(host, threadPath);

  await sendMessage(hostPage, BOND_REQUEST);

  const deliveredRow = getMessageRows(studentPage).filter({ hasText: BOND_REQUEST });
  await expect(deliveredRow).toContainText('The message below may be a scam');
  await expectNoSeriousAxeViolations(studentPage);
});

test('a sentence outside the phrase table is translated by LibreTranslate', async ({ openApp }) => {
  const { host, student, threadPath } = await createListingThread('es');
  const hostPage = await openApp(host, threadPath);

  await sendMessage(await openApp(student, threadPath), ENGINE_SENTENCE.es);

  await expect(getMessageRows(hostPage)).toContainText(ENGINE_SENTENCE.en);
});

test('messages written offline are sent once and in order after reconnecting', async ({
  openApp,
}) => {
  const { host, student, threadId, threadPath } = await createListingThread();
  const page = await openApp(student, threadPath);
  await sendMessage(page, 'First');
  await expect(page.getByText(/· Sent/)).toHaveCount(1);

  await page.context().setOffline(true);
  await sendMessage(page, 'Second');
  await sendMessage(page, 'Third');
  await expect(page.getByText('Not sent · Tap to resend')).toHaveCount(2);
  await page.context().setOffline(false);

  await expect(page.getByText(/· Sent/)).toHaveCount(3);
  const { data } = await listMessages({
    client: host.client,
    path: { id: threadId },
    query: { after: 0 },
  });
  expect(data.items.map(({ text }) => text)).toEqual(['First', 'Second', 'Third']);
});

test('a 5,000-message thread keeps under 50 rows mounted', async ({ openApp }) => {
  const { student, threadId, threadPath } = await createListingThread();
  const items = Array.from({ length: 5000 }, (_, index) =>
    createMessage(5000 - index, { threadId }),
  );
  const page = await openApp(student, threadPath, {
    beforeLoad: (newPage) =>
      newPage.route(matchApiPath('/threads/{id}/messages'), (route) =>
        route.fulfill({ json: { items, nextCursor: null } }),
      ),
  });
  const newestMessage = page.getByText('Message 5000', { exact: true });
  await expect(newestMessage).toBeInViewport();

  await newestMessage.hover();
  await page.mouse.wheel(0, -20_000);

  await expect(newestMessage).not.toBeInViewport();
  expect(await getMessageRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('scrolling up loads older messages', async ({ openApp }) => {
  const { student, threadId, threadPath } = await createListingThread();
  const messages = Array.from({ length: 100 }, (_, index) =>
    createMessage(index + 1, { threadId }),
  );
  const page = await openApp(student, threadPath, {
    beforeLoad: (newPage) => overrideMessages(newPage, messages),
  });
  await page.getByText('Message 100', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
