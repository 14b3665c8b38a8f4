import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const SETTLE_MS = 400;
const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

/** What axe rates serious or critical. */
export async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id} (${help}): ${html.slice(0, 200)}`));
}

export async function expectAccessible(page: Page): Promise<void> {
  // Text that is still fading in has too little contrast.
  await page.waitForTimeout(SETTLE_MS);
  expect(await accessFaults(page), 'accessibility faults').toEqual([]);
}

/** Saves screenshots/NAME-WIDTH.png at a phone's size and a laptop's, or at the sizes given. */
export async function photograph(page: Page, name: string, sizes = SCREEN_SIZES): Promise<void> {
  const before = page.viewportSize();
  for (const size of sizes) {
    await page.setViewportSize(size);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join('screenshots', `${name}-${size.width}.png`) });
  }
  if (before) await page.setViewportSize(before);
}

/** Does something that starts a download, and returns the file. */
export async function downloadFrom(
  page: Page,
  action: () => Promise<unknown>,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Does something that opens the file picker, and picks a file by its path or gives it these bytes. */
export async function pickFile(
  page: Page,
  action: () => Promise<unknown>,
  file: string | { name: string; bytes: Uint8Array },
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'application/octet-stream', buffer: Buffer.from(file.bytes) },
  );
}
