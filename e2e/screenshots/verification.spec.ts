import { randomUUID } from 'node:crypto';

import { allowErrorResponse, simulateApiState } from '../support/api-simulation';
import { saveScreenshot, saveWhenVisible, SCREEN_VARIANTS } from '../support/screenshots';
import { findSeededListing } from '../support/search';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser, signIn } from '../support/users';
import { captureIdPhoto } from '../support/verification';

const REJECTED_STUDENT_PHONE = '+12025550182';

for (const { name, options } of SCREEN_VARIANTS) {
  test(`verification: ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('unverifiedStudent'), '/verification', options);
    await expect(page.getByTestId('id-step')).toBeVisible();
    await saveScreenshot(page, `verification/steps-${name}`);
    await page.getByTestId('id-step').getByRole('button').click();
    await expect(page.getByRole('textbox')).toBeVisible();
    await saveScreenshot(page, `verification/id-form-${name}`);
  });
}

test('verification: from new to pending', async ({ openApp }) => {
  const page = await openApp(await registerUser({ isVerified: false }), '/verification');
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByTestId('id-step')).toBeVisible();
  await saveScreenshot(page, 'verification/steps');

  allowErrorResponse(page, '/verify/email', 422);
  await page.getByText('Add student email').click();
  await page.getByRole('textbox').fill('sam@example.com');
  await pressButton('Send code');
  await expect(page.getByText(/isn’t a student email/)).toBeVisible();
  await saveScreenshot(page, 'verification/email-error');
  await page.getByRole('textbox').fill(`sam.${randomUUID().slice(0, 8)}@student.unsw.edu.au`);
  await pressButton('Send code');
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await saveScreenshot(page, 'verification/email-code');
  await page.goBack();

  await pressButton('Verify my ID');
  await pressButton('Send for review');
  await saveScreenshot(page, 'verification/id-form-errors');
  await pressButton('Photograph your document');
  await saveScreenshot(page, 'verification/camera-document');
  await pressButton('Take photo');
  await expect(page.getByText('Use this photo')).toBeVisible();
  await saveScreenshot(page, 'verification/camera-review');
  await pressButton('Use this photo');
  await pressButton('Take a selfie');
  await saveScreenshot(page, 'verification/camera-selfie');
  await pressButton('Close');
  await captureIdPhoto(page, 'Take a selfie');

  await simulateApiState(page, '/verify/id', 'loading');
  await pressButton('Send for review');
  await saveScreenshot(page, 'verification/id-form-uploading');
  await pressButton('Cancel upload');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await saveScreenshot(page, 'verification/id-form-complete');
  await pressButton('Send for review');
  await expect(page.getByTestId('id-step')).toContainText('In review');
  await saveScreenshot(page, 'verification/steps-pending');
});

test('verification: rejected and camera denied', async ({ openApp }) => {
  const page = await openApp(await signIn(REJECTED_STUDENT_PHONE), '/verification', {
    deniedPermissions: ['camera'],
  });
  await expect(page.getByTestId('id-step')).toContainText('Rejected');
  await saveScreenshot(page, 'verification/steps-rejected');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Take a selfie' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await saveScreenshot(page, 'verification/camera-denied');
});

test('verification: verified', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/verification');
  await expect(page.getByText('3 of 3 done')).toBeVisible();
  await saveScreenshot(page, 'verification/steps-verified');
});

test('verification: required before messaging', async ({ openApp }) => {
  const { id } = await findSeededListing(getTestLogin('student'));
  const page = await openApp(getTestLogin('unverifiedStudent'), `/listings/${id}`);
  await page.getByRole('button', { name: 'Message host' }).click();
  await saveWhenVisible(page, 'Verify your ID first', 'verification/required');
});
