// The real screens in the system's Chromium, against the real server.

import { defineConfig } from '@playwright/test';
import { launchOptions } from '../../dev/chromium';

export default defineConfig({
  globalSetup: './support/setup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
