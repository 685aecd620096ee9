import type { Page } from '@playwright/test';

import { allowErrorResponse, overrideApiFields } from '../support/api-simulation';
import { saveScreenshot, saveWhenVisible } from '../support/screenshots';
import { findSeededListing, SAMPLE_LISTING_TITLE } from '../support/search';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

async function getListingPath(): Promise<string> {
  const { id } = await findSeededListing(getTestLogin('student'));
  return `/listings/${id}`;
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '130px';
    heading.scrollIntoView();
  });
}

async function pinchOut(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 420,
    scaleFactor: 2.5,
    gestureSourceType: 'touch',
  });
}

test('listing: zoomed photo', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), await getListingPath(), { hasTouch: true });
  await page.getByRole('button', { name: 'View photos full screen' }).click();
  await expect(page.getByText(/^Photo 1 of/)).toBeVisible();
  await pinchOut(page);
  await saveScreenshot(page, 'listing/photos-zoomed');
});

test('listing: populated', async ({ openApp }) => {
  const page = await openApp(await registerUser(), await getListingPath());
  await expect(page.getByRole('heading', { name: SAMPLE_LISTING_TITLE })).toBeVisible();
  await saveScreenshot(page, 'listing/top');

  await page.getByRole('button', { name: 'View photos full screen' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByText(/^Photo 2 of/)).toBeVisible();
  await saveScreenshot(page, 'listing/photos');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /Verified video/ }).click();
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
  await saveScreenshot(page, 'listing/video');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Share with your team' }).click();
  await saveWhenVisible(page, 'You’re not in a team yet', 'listing/share-empty');
  await page.getByRole('button', { name: 'Close' }).click();

  await scrollToHeading(page, 'About this room');
  await saveScreenshot(page, 'listing/description');
  await scrollToHeading(page, 'The area');
  await saveScreenshot(page, 'listing/area');
  await page.getByText('What we checked').click();
  await saveScreenshot(page, 'listing/host');
});

test('listing: owner', async ({ openApp }) => {
  const page = await openApp(getTestLogin('host'), await getListingPath());
  await expect(page.getByRole('button', { name: 'Edit listing' })).toBeVisible();
  await saveScreenshot(page, 'listing/owner');
  await scrollToHeading(page, 'The address');
  await saveScreenshot(page, 'listing/address');
});

test('listing: taken', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), await getListingPath(), {
    beforeLoad: (newPage) => overrideApiFields(newPage, '/listings/{id}', { status: 'filled' }),
  });
  await expect(page.getByText('This room is taken')).toBeVisible();
  await saveScreenshot(page, 'listing/taken');
});

test('listing: missing', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), `/listings/${crypto.randomUUID()}`, {
    beforeLoad: async (newPage) => allowErrorResponse(newPage, '/listings/{id}', 404),
  });
  await expect(page.getByText('This room is no longer listed')).toBeVisible();
  await saveScreenshot(page, 'listing/missing');
});
