import type { Page } from '@playwright/test';

import { createApiClient } from './users';

/** Returns the code in the last mail that the development server sent to `email`. */
export async function readMailCode(email: string): Promise<string> {
  const { data } =
    await createApiClient().instance.get<{ to: string; body: string }[]>('/dev/mail');
  const code = data.findLast((mail) => mail.to === email)?.body.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`/dev/mail has no code for email ${email}`);
  return code;
}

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
