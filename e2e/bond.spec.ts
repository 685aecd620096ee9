import { expectNoSeriousAxeViolations } from './support/accessibility';
import { chooseReceiptFile, enterTerms, submitReceipt } from './support/bond';
import { expect, test } from './support/test';
import { registerUser } from './support/users';

test('acceptance 11: a receipt above the cap fails with the finding listed', async ({
  openApp,
}) => {
  const page = await openApp(await registerUser({ role: 'student' }), '/bond?state=NSW');
  await expect(page.getByText('4 weeks’ rent')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Check a receipt' }).click();
  await chooseReceiptFile(page, 'nsw_bond_1300.pdf');
  await enterTerms(page, '300', '1,200');
  await expectNoSeriousAxeViolations(page);
  await submitReceipt(page);

  await expect(page.getByRole('button', { name: 'Check another receipt' })).toBeVisible();
  const finding = page.getByText('$1,300 is above the $1,200 limit').filter({ visible: true });
  await expect(page.getByText('Receipt failed').filter({ visible: true })).toBeVisible();
  await expect(finding).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Your latest check')).toBeVisible();
  await expect(finding).toBeVisible();
});
