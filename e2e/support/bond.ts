import type { Page } from '@playwright/test';

const RECEIPT_DIRECTORY = 'server/internal/bond/receipt/testdata';

export async function chooseReceiptFile(page: Page, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'PDF or file' }).click();
  await (await fileChooser).setFiles(`${RECEIPT_DIRECTORY}/${fileName}`);
  await page.getByText('Ready to check').waitFor();
}

export async function enterTerms(page: Page, rentWeekly: string, bondAmount: string) {
  await page.getByRole('textbox', { name: 'Rent per week' }).fill(rentWeekly);
  await page.getByRole('textbox', { name: 'Bond you agreed to pay' }).fill(bondAmount);
}

export async function submitReceipt(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Check receipt' }).click();
}
