import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_OPTIONS } from './test/e2e/support/browserOptions';
import type { JourneyOptions } from './test/e2e/support/journey';

export default defineConfig<JourneyOptions>({
  testDir: 'test/e2e',
  outputDir: 'test-results/playwright',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: '44100 Hz', use: { outputRateHz: 44100 } },
    { name: '48000 Hz', use: { outputRateHz: 48000 }, grep: /@both-rates/ },
  ],
});
