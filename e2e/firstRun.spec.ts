import type { Page } from '@playwright/test';
import { completeFirstRun, expect, expectAccessible, test } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name }).filter({ visible: true }).first();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

async function openProfile(page: Page) {
  await completeFirstRun(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Business profile').click();
  await expect(page).toHaveURL(/\/profile$/);
}

test('first run can be done from the keyboard, and lasts', async ({ page, desktop }) => {
  const { keyboard } = page;
  await button(page, 'Set up my business').press('Enter');
  await page.getByRole('radio', { name: 'Company' }).press('ArrowRight');
  await keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'Individual' })).toBeChecked();

  // Enter saves, and the first fault takes the focus.
  await field(page, 'Tax ID').press('Enter');
  await expect(field(page, 'Business name')).toBeFocused();
  await keyboard.type('Ṣẹ́gun Motors');

  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await keyboard.type('tra');
  await keyboard.press('Enter');
  const sector = page.getByRole('combobox', { name: 'Sector' });
  await expect(sector).toContainText('Trade and retail');
  await expect(sector).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await field(page, 'Business name').press('Enter');
  await expect(page.getByRole('checkbox')).toBeFocused();
  await expect(page.getByText('Tick this to continue.')).toBeInViewport();
  await keyboard.press('Space');
  await button(page, 'Start my books').press('Enter');
  await expect(page.getByRole('tab', { name: 'Ledger' })).toHaveAttribute('aria-selected', 'true');

  const reopened = await desktop.restart();
  await reopened.getByRole('tab', { name: 'Settings' }).click();
  await expect(reopened.getByText('Individual · Trade and retail')).toBeVisible();
});

test('a dialog keeps the focus inside, closes on Escape and gives the focus back', async ({ page }) => {
  await button(page, 'Set up my business').click();
  const month = page.getByRole('combobox', { name: 'Fiscal year starts in' });
  await month.click();
  const dialog = page.getByRole('dialog', { name: 'Fiscal year starts in' });
  await expect(dialog.getByRole('searchbox')).toBeFocused();
  for (let step = 0; step < 18; step += 1) {
    await page.keyboard.press('Tab');
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toHaveCount(0);
  await expect(month).toBeFocused();

  await page.keyboard.press('Space');
  await expect(dialog.getByRole('searchbox')).toBeFocused();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(month).toContainText('March');

  await button(page, 'Calendar for Date business began').click();
  await page.getByRole('dialog').getByTestId('react-native-paper-dates-day-2027-0-4').click();
  await expect(field(page, 'Date business began')).toHaveValue('04/01/2027');
});

test('the browser’s Back and reload follow the screens, and a changed form asks first', async ({ page }) => {
  await openProfile(page);
  await field(page, 'Business name').fill('Unsaved');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Business name')).toHaveValue('Unsaved');
  await expect(page).toHaveURL(/\/profile$/);

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page).toHaveURL(/\/settings$/);

  await button(page, 'Business profile').click();
  await field(page, 'Business name').fill('Unsaved');
  await page.getByRole('tab', { name: 'Tax' }).click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/tax$/);

  await page.goto('/profile');
  await expect(field(page, 'Business name')).toHaveValue('Ọjà Foods Ltd');
  await button(page, 'Back').click();
  await expect(heading(page, 'Settings')).toBeVisible();

  await page.goto('/tax/vat');
  await expect(page.getByRole('tab', { name: 'Tax' })).toHaveAttribute('aria-selected', 'true');
});

for (const computer of [
  { width: 360, colorScheme: 'dark' },
  { width: 1280, colorScheme: 'light' },
] as const) {
  test.describe(`at ${computer.width} px in ${computer.colorScheme}`, () => {
    test.use({ computer });

    test('first run, its dialogs and Settings are accessible', async ({ page }) => {
      await expect(button(page, 'Set up my business')).toBeVisible();
      await expectAccessible(page);
      await openProfile(page);
      await field(page, 'Business name').fill('');
      await button(page, 'Save').click();
      await expectAccessible(page);

      for (const opener of [
        page.getByRole('combobox', { name: 'Sector' }),
        button(page, 'Calendar for'),
        button(page, 'Back'),
      ]) {
        await opener.click();
        await expectAccessible(page);
        await page.keyboard.press('Escape');
      }
      await button(page, 'Back').click();
      await button(page, 'Discard').click();
      await expectAccessible(page);

      for (const name of ['Opening balances', 'VAT registration', 'Device lock', 'About these estimates']) {
        await button(page, name).click();
        await expect(heading(page, name)).toBeVisible();
        await expectAccessible(page);
        await button(page, 'Back').click();
      }
    });
  });
}

test('a list keeps its place and its focus behind a form, and Ctrl+Z undoes a delete', async ({ page }) => {
  await button(page, 'Try sample books').click();
  await button(page, 'Year: ').click();
  await page.getByRole('radio', { name: /^2026/ }).click();
  const all = page.getByRole('radio', { name: /^All/ });
  await expect(all).toContainText(/\d{3}/);
  const count = await all.innerText();

  const scrolled = () =>
    page.evaluate(() => Math.max(...[...document.querySelectorAll('div')].map((div) => div.scrollTop)));
  await page.mouse.move(500, 600);
  await page.mouse.wheel(0, 3000);
  await expect.poll(scrolled).toBeGreaterThan(2500);
  await expect(async () => {
    await page.mouse.click(500, 500);
    await expect(page).toHaveURL(/\/entry/, { timeout: 1000 });
  }).toPass();
  await button(page, 'Back').click();
  await expect(page.locator(':focus')).toContainText('2026');
  expect(await scrolled()).toBeGreaterThan(2500);

  await page.getByRole('searchbox').fill('Diesel');
  await button(page, 'Actions for Diesel').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0);
  await page.getByRole('searchbox').fill('');
  await expect(all).toHaveText(count, { useInnerText: true });
});
