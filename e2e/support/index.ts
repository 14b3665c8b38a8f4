import { test as base, expect } from '@playwright/test';
import { Desktop, type DesktopOptions } from './desktop';

export { expect };
export * from './actions';
export * from './inspect';
export * from './layout';
export * from './routes';

/**
 * Each test gets a computer of its own with the app open in `page`, and fails if the app logs an error or asks
 * another origin for anything. `test.use({ computer: { width: 390 } })` changes the computer.
 */
export const test = base.extend<{ computer: Partial<DesktopOptions>; desktop: Desktop }>({
  computer: [{}, { option: true }],

  desktop: async ({ computer }, run, testInfo) => {
    const desktop = await Desktop.start(computer);
    try {
      await desktop.page.goto('/');
      await run(desktop);
      if (testInfo.status !== testInfo.expectedStatus && !desktop.page.isClosed()) {
        await desktop.page.screenshot({ path: testInfo.outputPath('failure.png') });
      }
    } finally {
      await desktop.dispose();
    }
    expect(desktop.foreignRequests, 'requests to another origin').toEqual([]);
    expect(desktop.errors, 'console errors').toEqual([]);
  },

  page: async ({ desktop }, run) => run(desktop.page),
});
