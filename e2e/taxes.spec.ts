import type { Page } from '@playwright/test';
import {
  button,
  completeFirstRun,
  expect,
  fill,
  fillFields,
  openTab,
  photograph,
  pick,
  press,
  test,
  text,
} from './support';

const shown = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true }).first();

// A sale of ₦200m with VAT, and one month of a ₦450,000 salary that costs ₦495,000: 34% of ₦199,505,000.
const CARDS = { pit: '₦55,670.00', vat: '₦15,000,000.00', wht: '₦0.00', cgt: '₦0.00', cit: '₦67,831,700.00' };

async function expectFiveTaxes(page: Page) {
  await openTab(page, 'Tax');
  for (const [tax, amount] of Object.entries(CARDS))
    await expect(shown(page, `tax-${tax}`)).toContainText(amount);
}

test('first run to five taxes, the same after a restart, explained, and paid', async ({
  page: first,
  desktop,
}) => {
  await completeFirstRun(first, 'Ọjà Foods Ltd', { 'Registered for VAT': true });
  await press(first, 'Add transaction');
  await pick(first, 'Income');
  await fill(first, 'Amount', '200,000,000');
  await fill(first, 'Description', 'Rice for Kano');
  await press(first, 'Save');
  await openTab(first, 'Payroll');
  await press(first, 'Add employee');
  await fillFields(first, {
    'Full name': 'Ọláyínká Bello',
    'Staff ID': '007',
    'Basic pay': '300,000',
    Housing: '100,000',
    Transport: '50,000',
  });
  await press(first, 'Save');
  await press(first, 'Run payroll for January 2027');
  await press(first, 'Review and lock');
  await press(first, 'Lock run');
  await expect(first.getByRole('dialog')).toBeHidden();
  await press(first, 'Back');
  await expectFiveTaxes(first);

  const page = await desktop.restart();
  await expectFiveTaxes(page);
  await photograph(page, 'tax-hub');
  for (const tax of Object.keys(CARDS) as (keyof typeof CARDS)[]) {
    await shown(page, `tax-${tax}`).click();
    await expect(shown(page, 'headline')).toContainText(CARDS[tax]);
    await photograph(page, `tax-${tax}`);
    if (tax !== 'cit') await press(page, 'Back');
  }
  for (const line of ['accounting', 'turnover', 'turnover/sales'])
    await shown(page, `profit/2027/${line}`).click();
  await expect(text(page, 'Rice for Kano')).toBeVisible();
  await photograph(page, 'tax-explain');
  await press(page, /^Rice for Kano/);
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('200,000,000.00');

  await page.goto('/tax');
  await press(page, /^VAT, January 2027/);
  await expect(shown(page, 'outstanding')).toContainText('₦15,000,000.00');
  await press(page, 'Record payment');
  await press(page, 'Save');
  await expect(shown(page, 'outstanding')).toContainText('₦0.00');
  await photograph(page, 'tax-due-item');
  await press(page, 'Back');
  await expect(button(page, /^PAYE, January 2027/)).toBeVisible();
  await expect(button(page, /^VAT, January 2027/)).toBeHidden();
  await expectFiveTaxes(page);
});
