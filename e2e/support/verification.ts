import type { Page } from '@playwright/test';

/** Takes and accepts one photo from the ID form, with the preview's simulated camera. */
export async function captureIdPhoto(
  page: Page,
  tileName: 'Photograph your document' | 'Take a selfie',
) {
  await page.getByRole('button', { name: tileName }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use this photo' }).click();
}

/** Submits a document and a selfie, starting on the Verification screen. */
export async function submitIdPhotos(page: Page) {
  await page.getByRole('button', { name: 'Verify my ID' }).click();
  await captureIdPhoto(page, 'Photograph your document');
  await captureIdPhoto(page, 'Take a selfie');
  await page.getByRole('button', { name: 'Send for review' }).click();
}
