import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from '../../dev/chromium';

// A test's page lives for a second, too short to repay optimising compilers and helper threads.
const SHORT_LIVED_PAGES =
  '--js-flags=--no-maglev --no-turbofan --single-threaded';

export default defineConfig({
  globalSetup: ['../support/requireDatabase.ts', './support/buildOnce.ts'],
  tsconfig: './tsconfig.json',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumLaunchOptions([SHORT_LIVED_PAGES]) },
});
