import type { Page } from '@playwright/test';
import {
  accessFaults,
  button,
  expect,
  layoutFaults,
  pick,
  pickFile,
  press,
  routePaths,
  setTextSize,
  test,
  untilDrawn,
  visit,
} from './support';
import { failDisk } from './support/failingDisk';
import { hardBooks } from './support/hardBooks';

type HardBooks = Awaited<ReturnType<typeof hardBooks>>;

/** An address for every screen that has books, and more than one where its content differs. */
function addressesIn({ entryIds, assetId }: HardBooks): string[] {
  const special: Record<string, string[]> = {
    welcome: [],
    setup: [],
    entry: ['entry', ...entryIds.map((id) => `entry?id=${id}`)],
    asset: [`asset?id=${assetId}`],
    'payroll/run/:month': ['payroll/run/2026-12', 'payroll/run/2027-01'],
    'report/:report': ['report/company-tax', 'report/paye-schedule'],
    'rules/:section': ['rules/pit', 'rules/due'],
    'tax/due-item': ['tax/due-item?id=vat/2026-11'],
    'tax/explain': ['tax/explain?line=profit/2026/turnover'],
  };
  const params = { month: '2026-12', id: 'employee', employeeId: 'employee', year: '2027', yearId: '2027' };
  const valueOf = (_whole: string, name: keyof typeof params): string => {
    expect(params, 'a value for each param').toHaveProperty(name);
    return params[name];
  };
  return routePaths().flatMap((path) => special[path] ?? path.replace(/:(\w+)/g, valueOf));
}

/** Reports every fault of what is in front, and carries on. */
async function inspect(page: Page, name: string, widths: number[] = []) {
  await untilDrawn(page);
  const faults = [...(await layoutFaults(page)), ...(await accessFaults(page))];
  const size = page.viewportSize()!;
  for (const width of widths) {
    await page.setViewportSize({ ...size, width });
    await untilDrawn(page);
    faults.push(...(await layoutFaults(page)).map((fault) => `at ${width} px, ${fault}`));
  }
  await page.setViewportSize(size);
  expect.soft(faults, name).toEqual([]);
  await expect.soft(page.getByTestId('crashed'), name).toHaveCount(0, { timeout: 1 });
}

const chooseBackup = (page: Page, { bytes }: HardBooks) =>
  pickFile(page, () => press(page, 'Choose backup file'), { name: 'books.taxbook', bytes });

async function restoreHardBooks(page: Page): Promise<HardBooks> {
  const books = await hardBooks();
  await press(page, 'Restore a backup');
  await chooseBackup(page, books);
  await press(page, 'Restore these books');
  await expect(page.getByRole('tab', { name: 'Ledger' })).toBeVisible();
  return books;
}

async function inspectEveryScreen(page: Page, books: HardBooks, widths?: number[]) {
  for (const address of addressesIn(books)) {
    await visit(page, address);
    expect(new URL(page.url()).pathname).toBe(`/${address.split('?')[0]}`);
    await inspect(page, address, widths);
  }
}

test('the inspection notices each kind of fault', async ({ page }) => {
  await page.goto('about:blank');
  await page.setContent(`
    <div style="width: 40px; overflow: hidden; white-space: nowrap">Clipped words</div>
    <div style="width: 60px; overflow-wrap: anywhere">₦1,250,000.50</div>
    <div>Under</div><div style="margin-top: -18px">Over</div>
    <div role="button" style="width: 80px; height: 30px">Small</div>`);
  expect(await layoutFaults(page)).toEqual([
    'spills out of its box: Clipped words',
    'broken across lines: ₦1,250,000.50',
    'overlaps: Under / Over',
    'only 80 by 30: Small',
  ]);
});

test('every screen holds the largest amounts and long names at 1280 and 360 px', async ({ page }) => {
  await inspectEveryScreen(page, await restoreHardBooks(page), [360]);
});

test('screens say when the books cannot be read, and one retry recovers', async ({ page }) => {
  const addresses = addressesIn(await restoreHardBooks(page));
  await untilDrawn(page);
  const mendDisk = await failDisk(page);
  const retries = page.getByRole('button', { name: 'Try again' });
  const failed: string[] = [];
  for (const address of addresses) {
    await visit(page, address);
    expect.soft(await layoutFaults(page), address).toEqual([]);
    if ((await retries.count()) > 0) failed.push(address);
  }
  expect(failed).toEqual(expect.arrayContaining(['entry', 'tax', 'tax/cit', 'payroll', 'cash-flow']));

  // This screen makes two reads.
  await visit(page, 'unpaid');
  await mendDisk();
  await retries.click();
  await expect(page.getByText('Oldest first')).toBeVisible();
  await expect(retries).toHaveCount(0);
});

test.describe('on a small phone, in the dark, with 200% text', () => {
  test.use({ computer: { width: 360, height: 640, colorScheme: 'dark' } });

  test.beforeEach(async ({ page }) => {
    await setTextSize(page, 200);
    await page.reload();
    await expect(page.getByText('No account, no internet and no tracking.')).toHaveCSS('font-size', '26px');
  });

  test('every screen fits in Pidgin', async ({ page }) => {
    const books = await restoreHardBooks(page);
    await visit(page, 'settings');
    await pick(page, 'Pidgin');
    await expect(page.getByRole('radio', { name: 'Pidgin' })).toBeChecked();
    await inspectEveryScreen(page, books);
  });

  test('first run, the restore preview and dialogs fit, and each dialog closes on Escape', async ({
    page,
  }) => {
    await inspect(page, 'welcome');
    await press(page, 'Set up my business');
    await inspect(page, 'setup');
    await press(page, 'Back');
    const books = await restoreHardBooks(page);
    await visit(page, 'restore');
    await chooseBackup(page, await hardBooks());
    await expect(page.getByTestId('restore-effect')).toBeVisible();
    await inspect(page, 'restore preview');

    const openers: [string, string | RegExp][] = [
      ['ledger', /^Year: /],
      ['entry', 'Calendar for Date'],
      [`entry?id=${books.entryIds[1]}`, 'Delete'],
      [`entry?id=${books.entryIds[3]}`, 'Mark paid'],
      ['counterparties', 'Add a counterparty'],
      ['payroll/run/2027-01', 'Review and lock'],
      ['inventory', 'Add item'],
      ['report/ledger', 'Export'],
    ];
    for (const [address, opener] of openers) {
      await visit(page, address);
      await press(page, opener);
      await expect(page.getByRole('dialog')).toBeVisible();
      await inspect(page, `${address}, ${opener}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(button(page, opener)).toBeFocused();
    }
  });
});
