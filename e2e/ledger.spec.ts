import type { Locator, Page } from '@playwright/test';
import { button, completeFirstRun, expect, expectAccessible, test, text } from './support';

async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  for (let presses = 0; presses < 80; presses += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${String(target)}.`);
}

async function activate(page: Page, target: Locator, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

async function typeExpense(page: Page, amount: string, category: string, description: string) {
  const amountBox = page.getByRole('textbox', { name: 'Amount', exact: true });
  await expect(amountBox).toHaveValue('');
  await expect(amountBox).toBeFocused();
  await page.keyboard.type(amount);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('combobox', { name: 'Category' })).toBeFocused();
  await page.keyboard.type(category);
  await expect(page.getByRole('dialog').getByRole('searchbox')).toHaveValue(category);
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByRole('textbox', { name: 'Description' }));
  await page.keyboard.type(description);
}

test('entry, search, deleting many and undo all work from the keyboard', async ({ page }) => {
  await completeFirstRun(page, 'Ọjà Foods Ltd', { 'Registered for VAT': true });
  const expenses = page.getByTestId('total-expense');

  await activate(page, button(page, 'Add transaction'));
  await typeExpense(page, '₦90,000', 'rent', 'Ọjà stall');
  await expectAccessible(page);
  await activate(page, button(page, 'Save and add another'));
  await typeExpense(page, '1,000.5', 'utilities', 'Water');
  await page.keyboard.press('Enter');
  await expect(expenses).toContainText('₦91,000.50');

  await tabTo(page, page.getByRole('searchbox', { name: 'Search the ledger' }));
  await page.keyboard.type('oja');
  await expect(expenses).toContainText('₦90,000.00');
  await expect(text(page, 'Water')).toBeHidden();
  await activate(page, button(page, 'Clear search'));
  await expect(expenses).toContainText('₦91,000.50');

  await activate(page, button(page, 'Select'));
  await activate(page, page.getByRole('checkbox', { name: 'Select Water' }), 'Space');
  await expect(text(page, '1 selected')).toBeVisible();
  await expectAccessible(page);
  await activate(page, button(page, 'Select all'));
  await expect(text(page, '2 selected')).toBeVisible();
  await activate(page, button(page, 'Delete'));
  await activate(page, page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
  await expect(text(page, 'No transactions yet')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();

  await page.keyboard.press('Control+z');
  await expect(expenses).toContainText('₦91,000.50');
});
