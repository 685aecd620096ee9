import type { Page } from '@playwright/test';

import { signOut } from '@/api/generated';

import { expectNoSeriousAxeViolations } from './support/accessibility';
import { allowErrorResponse } from './support/api-simulation';
import { createLiveListing } from './support/listings';
import { expect, test } from './support/test';
import { createPhone, readCode, registerUser } from './support/users';

async function requestCode(page: Page, phone: string) {
  await page.getByLabel('Mobile number').fill(phone.replace('+61', '0'));
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
}

async function signInWithCode(page: Page, phone: string) {
  await requestCode(page, phone);
  await page.getByLabel('Six-digit code').fill(await readCode('sms', phone));
}

test('acceptance 1: a new user lands on Verification with the phone verified and messaging locked', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await signInWithCode(page, createPhone());
  await page.getByRole('radio', { name: /I’m a student/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Your name').fill('Nguyễn An');
  await page.getByRole('button', { name: /Your campus/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('unsw kens');
  await page.getByRole('radio', { name: /UNSW Kensington/ }).click();
  await page.getByRole('checkbox', { name: 'I’m 18 or over' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL('/verification');
  await expect(page.getByText('Verified', { exact: true })).toHaveCount(1);
  await expect(page.getByText('Messaging is locked until your ID is verified')).toBeVisible();
});

test('the first screen follows the device language until the user picks another', async ({
  openApp,
}) => {
  const page = await openApp(null, '/', { locale: 'vi-VN' });

  await page.getByRole('button', { name: 'Ngôn ngữ: Tiếng Việt' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(page.getByRole('button', { name: '인증번호 받기' })).toBeVisible();
});

test('a revoked session returns to sign-in, and signing in again resumes', async ({ openApp }) => {
  const student = await registerUser({ isVerified: false });
  await signOut({ client: student.client });
  const page = await openApp(student, '/', {
    beforeLoad: async (newPage) => allowErrorResponse(newPage, '/me', 401),
  });

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
  await signInWithCode(page, student.user.phone);

  await expect(page).toHaveURL('/search');
});

test('the sign-in screens have no serious accessibility violation', async ({ openApp }) => {
  const phone = createPhone();
  const page = await openApp(null);

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await requestCode(page, phone);
  await expectNoSeriousAxeViolations(page);
  await page.getByLabel('Six-digit code').fill(await readCode('sms', phone));
  await expect(page.getByText('What brings you here?')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('a listing link that is opened while signed out resumes after sign-in', async ({
  openApp,
}) => {
  const listing = await createLiveListing(await registerUser({ role: 'host' }), {
    title: 'Room behind a link',
  });
  const student = await registerUser();
  const page = await openApp(null, `/listings/${listing.id}`);

  await signInWithCode(page, student.user.phone);

  await expect(page.getByRole('heading', { name: 'Room behind a link' })).toBeVisible();
});
