import { randomUUID } from 'node:crypto';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { expect, test } from './support/test';
import { registerUser } from './support/users';
import { readMailCode, submitIdPhotos } from './support/verification';

test('a student verifies their email and submits their ID', async ({ openApp }) => {
  const email = `${randomUUID()}@student.unsw.edu.au`;
  const page = await openApp(await registerUser({ isVerified: false }), '/verification');
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByText('Add student email').click();
  await page.getByRole('textbox', { name: 'Student email' }).fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readMailCode(email));
  await expect(page.getByTestId('email-step')).toContainText('Verified');

  await submitIdPhotos(page);
  await expect(page.getByTestId('id-step')).toContainText('In review');
});

test('with the camera denied, a corrupt file is refused and a photo file is accepted', async ({
  openApp,
}) => {
  const user = await registerUser({ isVerified: false });
  const page = await openApp(user, '/verification/id', { deniedPermissions: ['camera'] });
  await page.getByRole('button', { name: 'Photograph your document' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  async function chooseFile(file: string | { name: string; mimeType: string; buffer: Buffer }) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (await fileChooser).setFiles(file);
  }

  await chooseFile({
    name: 'passport.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByText(/can’t read this photo/)).toBeVisible();
  await chooseFile('server/dev/seed/identity/document.jpg');
  await page.getByRole('button', { name: 'Use this photo' }).click();

  await expect(page.getByRole('button', { name: 'Retake document photo' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});
