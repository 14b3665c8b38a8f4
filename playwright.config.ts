import { defineConfig } from '@playwright/test';

// e2e/support starts a server and a browser for each test.
export default defineConfig({
  testDir: 'e2e',
  // One at a time, so that a machine with two cores passes as surely as a large one.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
});
