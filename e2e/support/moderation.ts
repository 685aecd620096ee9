import { expect, type Locator, type Page } from '@playwright/test';

type QueueTab = 'Reports' | 'IDs' | 'Videos' | 'Listings';

const APPROVE_LABELS = { IDs: 'Approve ID', Videos: 'Approve video', Listings: 'Approve listing' };

/** Selects `tabName` and scrolls to the card with `text`: a member's name or a listing's title. */
export async function findQueueCard(page: Page, tabName: QueueTab, text: string): Promise<Locator> {
  await page.getByRole('tab', { name: tabName, exact: true }).click();
  const cards = page.getByTestId('queue-card');
  const card = cards.filter({ hasText: text });

  await cards.first().hover();
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass();
  return card;
}

export async function openQueueItem(page: Page, tabName: QueueTab, text: string): Promise<void> {
  const card = await findQueueCard(page, tabName, text);
  await card.getByText(text).click();
  await expect(page.getByRole('heading', { name: 'Member' })).toBeVisible();
}

/** Starts and ends on the Moderation Queue. */
export async function approveQueueItem(
  page: Page,
  tabName: keyof typeof APPROVE_LABELS,
  text: string,
): Promise<void> {
  await openQueueItem(page, tabName, text);
  await page.getByRole('button', { name: APPROVE_LABELS[tabName] }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByRole('heading', { name: 'Moderation Queue' })).toBeVisible();
  await expect(page.getByTestId('queue-card').filter({ hasText: text })).toHaveCount(0);
}
