import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';

const SCREENS = join(__dirname, '../../src/screens');

/** The path of every screen, read from the route tables so that a new screen cannot be left out. */
export const routePaths = (): string[] =>
  readdirSync(SCREENS, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [...readFileSync(join(SCREENS, file), 'utf8').matchAll(/path: '(.+?)'/g)])
    .map(([, path]) => path ?? '');

/** Waits until the screen has read what it needs and has stopped changing. */
export async function untilDrawn(page: Page): Promise<void> {
  await expect(
    page.locator('[role=progressbar]:not([aria-valuenow], [aria-hidden])').filter({ visible: true }),
  ).toHaveCount(0);
  await page.evaluate(async () => {
    for (let last; last !== document.body.innerHTML;) {
      last = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 60));
    }
    const fades = document.getAnimations().filter((each) => each.effect?.getTiming().iterations === 1);
    await Promise.allSettled(fades.map((each) => each.finished));
  });
}

/** Opens an address as Forward would, which saves starting the app again. */
export async function visit(page: Page, address: string): Promise<void> {
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${address}`);
  await untilDrawn(page);
}
