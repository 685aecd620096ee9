import type { Locator, Page } from '@playwright/test';

import { openListingThread, type Language, type Message } from '@/api/generated';

import { matchApiPath } from './api-simulation';
import { createLiveListing } from './listings';
import { registerUser } from './users';

/** Creates an English-speaking host, their listing, a student and an empty thread between them. */
export async function createListingThread(studentLanguage: Language = 'en') {
  const host = await registerUser({ role: 'host', displayName: 'Harper Quinn' });
  const student = await registerUser({ displayName: 'Minh Pham', language: studentLanguage });
  const listing = await createLiveListing(host);
  const body = { listingId: listing.id };
  const { data: thread } = await openListingThread({ client: student.client, body });
  return { host, student, threadId: thread.id, threadPath: `/threads/${thread.id}` };
}

/** Uses the composer in any language: the send button follows the text box. */
export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
}

export function getMessageRows(page: Page): Locator {
  return page.getByTestId('message-row');
}

/** Serves `messages`, oldest first, as the history of every thread. */
export async function overrideMessages(page: Page, messages: Message[]): Promise<void> {
  await page.route(matchApiPath('/threads/{id}/messages'), (route) => {
    const { searchParams } = new URL(route.request().url());
    const before = Number(searchParams.get('before') ?? Infinity);
    const earlierMessages = messages.filter(({ sequence }) => sequence < before).reverse();
    const items = earlierMessages.slice(0, Number(searchParams.get('limit')));
    const nextCursor = earlierMessages.length > items.length ? items.at(-1)?.sequence : null;
    return route.fulfill({ json: { items, nextCursor } });
  });
}
