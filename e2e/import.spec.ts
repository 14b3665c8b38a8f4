import type { Page } from '@playwright/test';
import {
  button,
  choose,
  completeFirstRun,
  expect,
  expectAccessible,
  openTab,
  pickFile,
  press,
  test,
  text,
} from './support';

const STATEMENT = '__tests__/fixtures/statements/gtbank-current.csv';

test.use({ computer: { today: '2026-06-15' } });

async function openImport(page: Page): Promise<void> {
  await openTab(page, 'Ledger');
  await press(page, /^Import$/);
}

const pickStatement = (page: Page) => pickFile(page, () => press(page, 'Choose a file'), STATEMENT);

/** ₦537,500 of cash holds ₦37,500 of VAT at 7.5%. */
async function expectVat(page: Page, isOwed: boolean): Promise<void> {
  await openTab(page, 'Tax');
  await expect(page.getByTestId('tax-vat')).toContainText(isOwed ? '₦37,500.00' : '₦0.00');
  await openTab(page, 'Reports');
  await press(page, /^VAT schedule/);
  const preview = page.getByTestId('report-preview');
  await expect(preview).toContainText('VAT');
  await (isOwed ? expect(preview) : expect(preview).not).toContainText('₦37,500.00');
  await press(page, 'Back');
}

test('a statement is imported and categorised, changes VAT, does not double, and is undone', async ({
  page,
}) => {
  await completeFirstRun(page, 'Sample Bakery Ltd', { 'Registered for VAT': true });
  await expectVat(page, false);

  await openImport(page);
  await pickStatement(page);
  await expect(page.getByTestId('import-balance')).toContainText('Agrees with the bank');
  await press(page, 'Use these suggestions');
  await press(page, /EXAMPLE SCHOOLS/);
  await choose(page, 'Category', 'Sales');
  await expect(page.getByTestId('worked-back')).toContainText('₦500,000.00');
  await press(page, 'Apply');
  await expectAccessible(page);
  await press(page, 'Import 7 rows');
  await press(page, 'Open the ledger');
  await expect(text(page, /EXAMPLE SCHOOLS/)).toBeVisible();
  await expectVat(page, true);

  await openImport(page);
  await pickStatement(page);
  await expect(text(page, '7 rows were imported before')).toBeVisible();
  await expect(text(page, 'There is nothing new to import.')).toBeVisible();
  await expect(button(page, /^Import \d/)).toHaveCount(0);
  await press(page, 'Cancel');

  await press(page, 'Undo the import of gtbank-current.csv');
  await expect(text(page, /^7 entries are deleted/)).toBeVisible();
  await press(page, 'Undo import');
  await expect(text(page, 'The import is undone')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, 'No transactions yet')).toBeVisible();
  await expectVat(page, false);
});
