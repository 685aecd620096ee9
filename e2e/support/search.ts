import type { Locator, Page } from '@playwright/test';

import { searchListings, type ListingSummary } from '@/api/generated';

import { expect } from './test';
import type { TestUser } from './users';

const SLIDER_THUMB_SIZE = 20;

export const SAMPLE_LISTING_TITLE = 'Sunny room with a study desk';

export function getListingCards(page: Page): Locator {
  return page.getByTestId('listing-card');
}

export async function findSeededListing(
  user: TestUser,
  title = SAMPLE_LISTING_TITLE,
): Promise<ListingSummary> {
  const query = {
    campusId: user.user.campusId ?? undefined,
    sort: 'distance',
    limit: 100,
  } as const;
  const { data } = await searchListings({ client: user.client, query });
  const listing = data.items.find((item) => item.title === title);
  if (!listing) throw new Error(`no listing near the user's campus has title ${title}`);
  return listing;
}

export async function openFilters(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: /^Filters/ }).click();
  const panel = page.getByRole('dialog', { name: 'Filters' });
  // Playwright scrolls to a control that is still sliding in, which leaves the sheet displaced.
  await expect(panel.getByRole('button', { name: /^Show/ })).toBeInViewport({ ratio: 1 });
  return panel;
}

/** Taps the track at the position of `value`. */
export async function setSlider(page: Page, name: string, value: number): Promise<void> {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const minimum = Number(await slider.getAttribute('aria-valuemin'));
  const maximum = Number(await slider.getAttribute('aria-valuemax'));
  const box = await slider.boundingBox();
  if (!box) throw new Error(`slider ${name} is not visible`);

  const x =
    SLIDER_THUMB_SIZE / 2 +
    ((value - minimum) / (maximum - minimum)) * (box.width - SLIDER_THUMB_SIZE);
  await slider.click({ position: { x, y: box.height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuenow', String(value));
}

export async function applyUnmatchedFilters(page: Page): Promise<void> {
  const panel = await openFilters(page);
  await setSlider(page, 'Maximum rent', 60);
  await setSlider(page, 'Maximum commute', 45);
  await panel.getByRole('radio', { name: 'Ensuite' }).click();
  await panel.getByRole('button', { name: 'Show 0 rooms' }).click();
  await expect(panel).toBeHidden();
}

/** Markers can overlap, so this presses the topmost one, which is the last in the document. */
export async function selectTopMarker(page: Page): Promise<void> {
  await page.getByTestId('map-price-marker').last().dispatchEvent('click');
  await expect(page.getByTestId('map-listing-card')).toBeVisible();
}
