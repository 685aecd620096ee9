import type { Page } from '@playwright/test';

import { blockUser, listThreads, type Message, type Thread } from '@/api/generated';
import { createMessage, HOST } from '@/test/fixtures/chat';

import { allowErrorResponse, matchApiPath, overrideApiFields } from '../support/api-simulation';
import { getMessageRows, overrideMessages, sendMessage } from '../support/chat';
import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test, type OpenApp } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

async function findScamThread(): Promise<Thread> {
  const { data } = await listThreads({ client: getTestLogin('student').client });
  const thread = data.items.find(({ lastMessage }) => lastMessage?.scamFlags.length);
  if (!thread) throw new Error('the student test login has no flagged thread');
  return thread;
}

/** The test login is shared, so its unread counts must not change. */
async function ignoreReadMarks(page: Page): Promise<void> {
  await page.route(matchApiPath('/threads/{id}/read-mark'), (route) =>
    route.fulfill({ status: 204 }),
  );
}

async function openThread(openApp: OpenApp, fields: Partial<Thread>, messages: Message[]) {
  return openApp(getTestLogin('student'), `/threads/${(await findScamThread()).id}`, {
    async beforeLoad(page) {
      await ignoreReadMarks(page);
      await overrideApiFields(page, '/threads/{id}', fields);
      await overrideMessages(page, messages);
    },
  });
}

for (const { name, options } of [{ name: 'default', options: {} }, ...SCREEN_VARIANTS]) {
  test(`chats and thread, ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/chats', {
      ...options,
      beforeLoad: ignoreReadMarks,
    });
    const threadRow = page.getByRole('button', { name: /Alex Reid/ });
    await expect(threadRow).toBeVisible();
    await saveScreenshot(page, `chat/list-${name}`);

    await threadRow.click();
    await expect(getMessageRows(page).last()).toBeVisible();
    await saveScreenshot(page, `chat/thread-${name}`);
  });
}

test('thread without messages', async ({ openApp }) => {
  const page = await openThread(openApp, {}, []);
  await expect(page.getByText('Say hello')).toBeVisible();
  await saveScreenshot(page, 'chat/thread-empty');
});

test('host chats', async ({ openApp }) => {
  const page = await openApp(getTestLogin('host'), '/chats');
  await expect(page.getByText('Li Wei')).toBeVisible();
  await saveScreenshot(page, 'chat/list-host');

  await page.getByRole('button', { name: 'All rooms' }).click();
  const listingOption = page.getByRole('radio', { name: /Bright ensuite/ });
  await expect(listingOption).toBeVisible();
  await saveScreenshot(page, 'chat/list-host-rooms');

  await listingOption.click();
  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await expect(page.getByText('No chats here')).toBeVisible();
  await saveScreenshot(page, 'chat/list-host-no-match');
});

test('thread sheets and unsent message', async ({ openApp }) => {
  const sentAt = new Date().toISOString();
  const page = await openThread(openApp, {}, [
    createMessage(1, { sentAt, text: '你好', lang: 'zh', translations: { en: 'Hello' } }),
    createMessage(2, { sentAt, text: 'Could you pay the bond tonight?', hasPaymentReminder: true }),
  ]);
  await page.getByRole('button', { name: 'Chat options' }).click();
  const blockAction = page.getByRole('button', { name: 'Block Alex Reid' });
  await expect(blockAction).toBeVisible();
  await saveScreenshot(page, 'chat/thread-menu');

  await blockAction.click();
  await expect(page.getByText('Block Alex Reid?')).toBeVisible();
  await saveScreenshot(page, 'chat/thread-block');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.context().setOffline(true);
  await sendMessage(page, 'I’d like to see the room first.');
  await expect(page.getByText('Not sent · Tap to resend')).toBeVisible();
  await saveScreenshot(page, 'chat/thread-unsent');

  await page.getByRole('textbox').fill('A very long message. '.repeat(100));
  await saveScreenshot(page, 'chat/thread-too-long');
});

test('group thread', async ({ openApp }) => {
  const sentAt = new Date().toISOString();
  const priya = { sentAt, senderId: 'priya', senderName: 'Priya Sharma' };
  const camila = { sentAt, senderId: 'camila', senderName: 'Camila Santos' };
  const otherMembers = [priya, camila].map(({ senderId, senderName }) => ({
    ...HOST,
    id: senderId,
    displayName: senderName,
  }));
  const page = await openThread(openApp, { type: 'group', otherMembers }, [
    createMessage(1, { ...camila, kind: 'listing' }),
    createMessage(2, { ...priya, kind: 'listing', listing: (await findScamThread()).listing }),
    createMessage(3, {
      ...priya,
      text: 'यह कैसा है?',
      lang: 'hi',
      translations: { en: 'How about this one?' },
    }),
    createMessage(4, { ...camila, text: 'Adorei, fica perto da praia!', lang: 'pt' }),
  ]);
  await expect(page.getByText('How about this one?')).toBeVisible();
  await saveScreenshot(page, 'chat/thread-group');
});

test('thread with a deleted member', async ({ openApp }) => {
  const page = await openThread(openApp, { otherMembers: [], canSend: false }, [
    createMessage(1, { kind: 'deleted', senderId: null, text: '' }),
  ]);
  await expect(getMessageRows(page)).toBeVisible();
  await saveScreenshot(page, 'chat/thread-deleted-member');
});

test('unavailable thread', async ({ openApp }) => {
  const page = await openApp(getTestLogin('host'), `/threads/${(await findScamThread()).id}`, {
    beforeLoad: async (newPage) => allowErrorResponse(newPage, '/threads/{id}', 404),
  });
  await expect(page.getByText('This chat isn’t available')).toBeVisible();
  await saveScreenshot(page, 'chat/thread-unavailable');
});

test('blocked members', async ({ openApp }) => {
  const student = await registerUser();
  const blocked = await registerUser({ displayName: 'Jordan Blake' });
  await blockUser({ client: student.client, path: { id: blocked.user.id } });
  const page = await openApp(student, '/settings/blocked');
  await expect(page.getByText('Jordan Blake')).toBeVisible();
  await saveScreenshot(page, 'chat/blocked-populated');
});
