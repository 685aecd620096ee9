import type { Page } from '@playwright/test';

import { matchApiPath, overrideApiFields } from '../support/api-simulation';
import { chooseReceiptFile, enterTerms, submitReceipt } from '../support/bond';
import { saveScreenshot, SCREEN_VARIANTS } from '../support/screenshots';
import { expect, test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

async function saveWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshot(page, `bond/${name}`);
}

test('guide, earlier checks and results', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/bond');
  await saveWhenVisible(page, 'The details match', 'guide');

  await page.getByRole('radio', { name: 'VIC' }).click();
  await page.getByRole('button', { name: 'Exceptions and where to get help' }).click();
  await saveWhenVisible(page, 'Victorian law', 'guide-exceptions');

  await page.getByText('See all').click();
  await saveWhenVisible(page, 'Receipt failed', 'history');

  await page.getByRole('button', { name: /Receipt failed/ }).click();
  await saveWhenVisible(page, 'Exceptions in NSW', 'result-fail');

  await page.getByRole('button', { name: 'Delete this check' }).click();
  await saveWhenVisible(page, 'Delete this check?', 'delete');
});

test('new check', async ({ openApp }) => {
  const page = await openApp(await registerUser({ role: 'student' }), '/bond');
  await saveWhenVisible(page, 'Paid a bond?', 'guide-empty');

  await page.getByRole('button', { name: 'Check a receipt' }).click();
  await saveWhenVisible(page, 'Rent per week', 'form');
  await submitReceipt(page);
  await saveWhenVisible(page, 'Add a photo or PDF', 'form-errors');

  await chooseReceiptFile(page, 'nsw_bond_780_dark_screenshot.png');
  await enterTerms(page, '390', '780');
  await saveScreenshot(page, 'bond/form-ready');
  await overrideApiFields(page, '/bond/receipts/{id}', { result: 'pending' });
  await submitReceipt(page);
  await saveWhenVisible(page, 'Reading your receipt', 'result-pending');
  await page.unroute(matchApiPath('/bond/receipts/{id}'));
  await saveWhenVisible(page, 'The details match', 'result-pass');

  await page.getByRole('button', { name: 'Check another receipt' }).click();
  await chooseReceiptFile(page, 'sa_bond_1080_without_number.pdf');
  await submitReceipt(page);
  await saveWhenVisible(page, 'No bond number found', 'result-warn');
});

test('rule editor', async ({ openApp }) => {
  const page = await openApp(getTestLogin('moderator'), '/bond?state=VIC');
  await page.getByRole('button', { name: 'Edit VIC rules' }).click();
  await saveWhenVisible(page, 'Days to lodge', 'editor');

  await page.getByRole('textbox', { name: 'Exceptions (English)' }).fill('The rules have changed.');
  await page.getByText('Translation to edit').first().scrollIntoViewIfNeeded();
  await saveWhenVisible(page, 'Unless you update', 'editor-translations');
});

test('guide while loading', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/bond', {
    apiStates: { '/bond/rules': 'loading' },
  });
  await saveWhenVisible(page, 'Bond Guide', 'guide-loading');
});

test('guide after an error', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/bond', {
    apiStates: { '/bond/rules': 'error' },
  });
  await saveWhenVisible(page, 'Try again', 'guide-error');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`guide, ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/bond', options);
    await saveWhenVisible(page, 'S482913-6', `guide-${name}`);
  });
}
