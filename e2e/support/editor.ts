import type { Page } from '@playwright/test';

import { createDistinctPhoto } from './listings';
import { expect } from './test';

export const WALKTHROUGH_VIDEO_PATH = 'server/dev/seed/data/walkthrough.mp4';

type FilePayload = { name: string; mimeType: string; buffer: Buffer };

export function createPhotoFile(buffer = createDistinctPhoto()): FilePayload {
  return { name: 'room.jpg', mimeType: 'image/jpeg', buffer };
}

/** Completes step 1 for a room in Kingsford, NSW, at $300 a week. */
export async function fillBasics(page: Page, title: string, bondAmount: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: /^Suburb:/ }).click();
  await page.getByLabel('Suburb or postcode').fill('Kingsford');
  await page.getByText('NSW 2032').first().click();
  await expect(page.getByRole('button', { name: 'Suburb: Kingsford, NSW' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Rent per week' }).fill('300');
  await page.getByRole('textbox', { name: 'Bond' }).fill(bondAmount);
  await page.getByRole('button', { name: /^Available from:/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('A quiet room with a desk and a wardrobe, close to the light rail.');
}

export async function chooseFiles(page: Page, tileName: string, files: string | FilePayload[]) {
  await page.getByRole('button', { name: tileName }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(files);
}
