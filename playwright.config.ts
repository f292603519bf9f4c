import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    timezoneId: 'UTC',
    // Each context would fetch the whole app into it. The tests of it allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
  },
});
