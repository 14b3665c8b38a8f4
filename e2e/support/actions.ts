import { expect, type Locator, type Page } from '@playwright/test';

/** Text for a box, the option's name for a list, or whether a switch is on. */
export type Fields = Record<string, string | boolean>;

// Screens beneath the one in front stay in the page, so every search keeps to what can be seen.
const inView = (locator: Locator): Locator =>
  locator.filter({ visible: true }).and(locator.page().locator(':not([aria-hidden="true"] *)'));

export const button = (page: Page, name: string | RegExp): Locator =>
  inView(page.getByRole('button', { name, exact: true })).last();

export const text = (page: Page, words: string | RegExp): Locator => inView(page.getByText(words)).first();

export const press = (page: Page, name: string | RegExp): Promise<void> => button(page, name).click();

export const fill = (page: Page, label: string, value: string): Promise<void> =>
  inView(page.getByLabel(label, { exact: true })).fill(value);

/** Picks a segment, or an option of a list that is open. */
export const pick = (page: Page, option: string | RegExp): Promise<void> =>
  inView(page.getByRole('radio', { name: option, exact: true }))
    .last()
    .click();

export async function choose(page: Page, label: string | RegExp, option: string | RegExp): Promise<void> {
  await inView(page.getByRole('combobox', { name: label })).click();
  await pick(page, option);
}

export const toggle = (page: Page, label: string, on = true): Promise<void> =>
  inView(page.getByRole('switch', { name: label })).setChecked(on);

export const openTab = (page: Page, name: string): Promise<void> =>
  inView(page.getByRole('tab', { name, exact: true })).click();

/** Fills fields by their labels, in order, whatever kind each is. */
export async function fillFields(page: Page, fields: Fields): Promise<void> {
  for (const [label, value] of Object.entries(fields)) {
    if (typeof value === 'boolean') {
      await toggle(page, label, value);
      continue;
    }
    const box = inView(page.getByRole('textbox', { name: label, exact: true }));
    await inView(box.or(page.getByRole('combobox', { name: label })))
      .first()
      .waitFor();
    await ((await box.count()) > 0 ? box.fill(value) : choose(page, label, value));
  }
}

/** Sets up a business from the welcome screen, and ends on the ledger. */
export async function completeFirstRun(
  page: Page,
  name = 'Ọjà Foods Ltd',
  fields: Fields = {},
): Promise<void> {
  await press(page, 'Set up my business');
  await fillFields(page, { 'Business name': name, ...fields });
  await page.getByRole('checkbox', { name: 'I understand that the figures are estimates' }).click();
  await press(page, 'Start my books');
  await expect(page.getByRole('tab', { name: 'Ledger' })).toBeVisible();
}
