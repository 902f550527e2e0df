import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/journeys/support/globalSetup.ts',
  globalTeardown: './test/server/globalTeardown.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
