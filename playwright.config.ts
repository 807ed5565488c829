import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

// Seeded databases are cut into days in the zone that the tests' phones are in.
process.env.TZ = 'Europe/Berlin';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: chromiumOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
