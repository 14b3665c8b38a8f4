import type { Page } from '@playwright/test';
import { completeFirstRun, expect, fill, openTab, pick, press, test, text } from './support';

async function expectCit(page: Page, amount: string) {
  await openTab(page, 'Tax');
  await expect(page.getByTestId('tax-cit')).toContainText(amount);
}

async function openRules(page: Page) {
  await openTab(page, 'Settings');
  await press(page, /^Tax rules/);
}

test('a rate edit changes open figures, and “Restore defaults” brings them back', async ({ page }) => {
  await completeFirstRun(page);
  await press(page, 'Add transaction');
  await pick(page, 'Income');
  await fill(page, 'Amount', '200,000,000');
  await press(page, 'Save');
  // CIT at 30% and the levy at 4%.
  await expectCit(page, '₦68,000,000.00');

  await openRules(page);
  await press(page, /^Company income tax/);
  await fill(page, 'CIT rate', '125');
  await press(page, 'Save');
  await expect(text(page, 'Enter a rate between 0 and 100.')).toBeVisible();
  await fill(page, 'CIT rate', '25');
  await press(page, 'Save');
  await expect(text(page, '1 edited')).toBeVisible();
  await expectCit(page, '₦58,000,000.00');

  await openRules(page);
  await press(page, 'Restore defaults');
  await page.getByRole('dialog').getByRole('button', { name: 'Restore defaults' }).click();
  await expect(text(page, '3 versions')).toBeVisible();
  await expectCit(page, '₦68,000,000.00');
});
