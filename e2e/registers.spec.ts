import {
  button,
  choose,
  completeFirstRun,
  expect,
  fill,
  fillFields,
  openTab,
  pick,
  press,
  test,
  text,
} from './support';

test('acceptance 11: cash flow says “Cash positive” when income exceeds expenses', async ({ page }) => {
  await completeFirstRun(page);
  await press(page, 'Add transaction');
  await pick(page, 'Income');
  await fill(page, 'Amount', '500,000');
  await press(page, 'Save');
  await press(page, 'Add transaction');
  await pick(page, 'Expense');
  await choose(page, 'Category', /^Rent/);
  await fill(page, 'Amount', '200,000');
  await press(page, 'Save');

  await press(page, 'Cash flow');
  await expect(page.getByTestId('runway')).toContainText('Cash positive');
  await expect(page.getByTestId('balance')).toContainText('₦300,000.00');
  await expect(page.getByRole('img', { name: /^Bar chart/ }).locator('svg')).toBeVisible();
});

test('a closed year is still closed after a restart, and the next opens with its stock', async ({
  page,
  desktop,
}) => {
  await completeFirstRun(page);
  await press(page, 'Inventory');
  await press(page, /^Year: /);
  await pick(page, /^2026/);
  await press(page, 'Add item');
  await fillFields(page, { 'Item name': 'Rice', 'Opening stock': '7,000,000', 'Closing stock': '5,000,000' });
  await press(page, 'Save');
  await expect(page.getByTestId('cogs')).toContainText('₦2,000,000.00');

  await openTab(page, 'Settings');
  await press(page, /^Fiscal years/);
  await press(page, 'Close 2026');
  await expect(text(page, 'Before you close')).toBeVisible();
  await press(page, 'Close 2026');
  await press(page, 'Close the year');
  await expect(button(page, 'Reopen 2026')).toBeVisible();

  page = await desktop.restart();
  await press(page, 'Inventory');
  await expect(text(page, '2026 is closed')).toBeVisible();
  await press(page, /^Year: /);
  await pick(page, /^2027/);
  await expect(page.getByTestId('stock-opening')).toContainText('₦5,000,000.00');
});
