import type { Page } from '@playwright/test';

/** Fails every call from the page to SQLite's worker. Gives the way to mend it. */
export async function failDisk(page: Page): Promise<() => Promise<void>> {
  const mender = await page.evaluateHandle(() => {
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function ({ id }: { id: number }) {
      this.dispatchEvent(new MessageEvent('message', { data: { id, error: 'disk I/O error' } }));
    };
    return () => void (Worker.prototype.postMessage = send);
  });
  return () => mender.evaluate((mend) => mend());
}
