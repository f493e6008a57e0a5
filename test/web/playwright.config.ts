import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '../../dev/chromium';

export default defineConfig({
  globalSetup: ['../support/requireDatabase.ts', './support/buildOnce.ts'],
  tsconfig: './tsconfig.json',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 1440, height: 860 },
    locale: 'en-GB',
    // Two hours behind the clinic, so that a time shown in the browser's zone fails its test.
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
  },
});
