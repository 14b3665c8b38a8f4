import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { BUILT_APP } from '../bin/server';
import { writeServiceWorker } from '../scripts/build/serviceWorker';
import {
  button,
  completeFirstRun,
  downloadFrom,
  expect,
  fill,
  openTab,
  pick,
  press,
  test,
  text,
} from './support';

const income = (page: Page) => page.getByTestId('total-income');

async function typeSale(page: Page, amount: string, description: string) {
  await pick(page, 'Income');
  await fill(page, 'Amount', amount);
  await fill(page, 'Description', description);
}

async function addSale(page: Page, amount: string, description: string) {
  await press(page, 'Add transaction');
  await typeSale(page, amount, description);
  await press(page, 'Save');
}

const untilInstalled = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.beforeEach(async ({ page }) => {
  await completeFirstRun(page);
  await addSale(page, '1,250,000.50', 'Rice, 20 bags');
  await expect(income(page)).toContainText('1,250,000.50');
});

test.describe('installed', () => {
  test.use({ computer: { installable: true } });

  test('the app is installable, and starts with its books when the server is stopped', async ({
    page,
    desktop,
  }) => {
    await untilInstalled(page);
    const devtools = await page.context().newCDPSession(page);
    expect((await devtools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);

    await desktop.stopServer();
    page = await desktop.restart();
    await expect(income(page)).toContainText('1,250,000.50');
    await addSale(page, '100', 'Salt');
    await expect(income(page)).toContainText('1,250,100.50');

    // A deep address, code that is loaded late and the PDF's fonts all have to come from the cache too.
    await page.goto('/report/ledger');
    await press(page, 'Export');
    const { bytes } = await downloadFrom(page, () => press(page, /^PDF/));
    expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
  });

  test('an update waits while work is open, and then arrives with the books whole', async ({
    page,
    desktop,
  }, testInfo) => {
    await untilInstalled(page);
    const next = testInfo.outputPath('next-version');
    cpSync(BUILT_APP, next, { recursive: true });
    const html = join(next, 'index.html');
    writeFileSync(html, readFileSync(html, 'utf8').replace('<body>', '<body data-version="next">'));
    await writeServiceWorker(next);
    await desktop.serve(next);

    await press(page, 'Add transaction');
    await typeSale(page, '100', 'Salt');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await press(page, 'Save');
    await expect(income(page)).toContainText('1,250,100.50');
    await expect(page.locator('body')).not.toHaveAttribute('data-version');

    await page.reload({ waitUntil: 'commit' });
    await expect(page.locator('body')).toHaveAttribute('data-version', 'next');
    await expect(income(page)).toContainText('1,250,100.50');
  });
});

test('the app asks to keep its storage, and presses for a backup when the browser refuses', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      document.body.dataset.askedToPersist = 'yes';
      return false;
    };
  });
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.locator('body')).toHaveAttribute('data-asked-to-persist', 'yes');
  await expect(text(page, 'This browser may clear its storage')).toBeVisible();
});

test('a second tab says that the books are open elsewhere, and takes over when the first closes', async ({
  page,
  desktop,
}) => {
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(text(second, 'Your books are open in another tab')).toBeVisible();

  await page.bringToFront();
  await addSale(page, '100', 'Salt');
  await expect(income(page)).toContainText('1,250,100.50');
  await page.close();
  desktop.page = second;
  await expect(income(second)).toContainText('1,250,100.50');
});

test('the page may not reach another origin, even one on this computer', async ({ page, desktop }) => {
  // The app's own server, under its other name.
  const elsewhere = desktop.address.replace('127.0.0.1', 'localhost');
  const blocked = await page.evaluate(
    (address) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        void Promise.allSettled([fetch(address)]);
      }),
    elsewhere,
  );
  expect(blocked).toBe('connect-src');
  desktop.errors = desktop.errors.filter((error) => !error.includes('Content Security Policy'));
});

test('a full disk gives "Could not save file", and the books come back whole', async ({ page, desktop }) => {
  const devtools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: desktop.address, quotaSize });
  const complaint = text(page, 'Could not save file');

  // An open file keeps the space that it was promised, so the limit bites at the next start.
  await setQuota(1);
  await page.reload({ waitUntil: 'commit' });
  await expect(async () => {
    await expect(complaint).toBeVisible({ timeout: 1000 });
    await expect(income(page)).toContainText('1,250,000.50', { timeout: 1000 });
  }).toPass({ timeout: 60_000 });
  await press(page, 'OK');

  // The failed save restarts the page, and the form comes back as it was typed.
  await Promise.all([page.waitForEvent('load'), addSale(page, '100', 'Salt')]);
  await expect(complaint).toBeVisible();
  await press(page, 'OK');
  await expect(page.getByLabel('Description', { exact: true })).toHaveValue('Salt');
  await expect(page.getByTestId('figure-cash')).toHaveText('Cash in₦100.00');
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);

  // It is still unsaved, so leaving it asks first.
  await press(page, 'Back');
  await press(page, 'Discard');

  await setQuota(undefined);
  page = await desktop.restart();
  await expect(income(page)).toContainText('1,250,000.50');
  await addSale(page, '100', 'Salt');
  await expect(income(page)).toContainText('1,250,100.50');
});

test('a browser killed during saves loses nothing that it had confirmed', async ({ page, desktop }) => {
  const confirmed: string[] = [];
  // The kill follows the last press by these delays, so that it falls before, in and after the write.
  for (const delayMs of [0, 15, 40, 150]) {
    await press(page, 'Add transaction');
    for (const description of [`Sale ${delayMs}a`, `Sale ${delayMs}b`]) {
      await typeSale(page, '1000', description);
      await press(page, 'Save and add another');
      await expect(page.getByLabel('Description', { exact: true })).toHaveValue('');
      confirmed.push(description);
    }
    await typeSale(page, '1000', `Sale ${delayMs} in flight`);
    await button(page, 'Save and add another').dispatchEvent('click');
    await page.waitForTimeout(delayMs);
    await desktop.kill();

    page = await desktop.restart({ height: 1600 });
    for (const description of confirmed) await expect(text(page, description)).toBeVisible();
    // A save in flight may have landed or not, but the total has to agree with the rows either way.
    const rows = await page.getByText(/^Sale \d+/).count();
    await expect(income(page)).toContainText(`1,${250 + rows},000.50`);
  }
});
