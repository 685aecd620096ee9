import { matchApiPath, overrideApiFields } from '../support/api-simulation';
import { chooseReceiptFile, enterTerms, submitReceipt } from '../support/bond';
import { saveScreenshot, saveWhenVisible, SCREEN_VARIANTS } from '../support/screenshots';
import { test } from '../support/test';
import { getTestLogin, registerUser } from '../support/users';

test('guide, earlier checks and results', async ({ openApp }) => {
  const page = await openApp(getTestLogin('student'), '/bond');
  await saveWhenVisible(page, 'The details match', 'bond/guide');

  await page.getByRole('radio', { name: 'VIC' }).click();
  await page.getByRole('button', { name: 'Exceptions and where to get help' }).click();
  await saveWhenVisible(page, 'Victorian law', 'bond/guide-exceptions');

  await page.getByText('See all').click();
  await saveWhenVisible(page, 'Receipt failed', 'bond/history');

  await page.getByRole('button', { name: /Receipt failed/ }).click();
  await saveWhenVisible(page, 'Exceptions in NSW', 'bond/result-fail');

  await page.getByRole('button', { name: 'Delete this check' }).click();
  await saveWhenVisible(page, 'Delete this check?', 'bond/delete');
});

test('new check', async ({ openApp }) => {
  const page = await openApp(await registerUser({ role: 'student' }), '/bond', {
    deniedPermissions: ['camera'],
  });
  await saveWhenVisible(page, 'Paid a bond?', 'bond/guide-empty');

  await page.getByRole('button', { name: 'Check a receipt' }).click();
  await saveWhenVisible(page, 'Rent per week', 'bond/form');
  await submitReceipt(page);
  await saveWhenVisible(page, 'Add a photo or PDF', 'bond/form-errors');

  await page.getByRole('button', { name: 'Camera' }).click();
  await saveWhenVisible(page, 'Camera access is off', 'bond/camera-denied');
  await page.getByRole('button', { name: 'Close' }).click();

  await chooseReceiptFile(page, 'nsw_bond_780_dark_screenshot.png');
  await enterTerms(page, '390', '780');
  await saveScreenshot(page, 'bond/form-ready');
  await overrideApiFields(page, '/bond/receipts/{id}', { result: 'pending' });
  await submitReceipt(page);
  await saveWhenVisible(page, 'Reading your receipt', 'bond/result-pending');
  await page.unroute(matchApiPath('/bond/receipts/{id}'));
  await saveWhenVisible(page, 'The details match', 'bond/result-pass');

  await page.getByRole('button', { name: 'Check another receipt' }).click();
  await chooseReceiptFile(page, 'sa_bond_1080_without_number.pdf');
  await submitReceipt(page);
  await saveWhenVisible(page, 'No bond number found', 'bond/result-warn');
});

test('rule editor', async ({ openApp }) => {
  const page = await openApp(getTestLogin('moderator'), '/bond?state=VIC');
  await page.getByRole('button', { name: 'Edit VIC rules' }).click();
  await saveWhenVisible(page, 'Days to lodge', 'bond/editor');

  await page.getByRole('textbox', { name: 'Exceptions (English)' }).fill('The rules have changed.');
  await page.getByText('Translation to edit').first().scrollIntoViewIfNeeded();
  await saveWhenVisible(page, 'Unless you update', 'bond/editor-translations');
});

for (const { name, options } of SCREEN_VARIANTS) {
  test(`guide, ${name}`, async ({ openApp }) => {
    const page = await openApp(getTestLogin('student'), '/bond', options);
    await saveWhenVisible(page, 'S482913-6', `bond/guide-${name}`);
  });
}
