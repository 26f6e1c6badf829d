import { defineConfig } from '@playwright/test';
import { executablePath } from '../bench/support/chromium';

export default defineConfig({
  outputDir: 'output/results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    ignoreHTTPSErrors: true,
    // Far from the sample organisation's zone, so that a time shown on the phone's own clock is caught.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
});
