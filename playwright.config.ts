import { defineConfig } from '@playwright/test';
import { DESKTOP, launchOptions, PHONE, REGION } from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  // Longer than the ten seconds after which the app tries a call again. A test of speed sets its own.
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...REGION,
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
  },
  // A test runs at phone width, unless it is tagged @desktop, or @both for either width.
  projects: [
    { name: 'phone', use: PHONE, grepInvert: /@desktop/ },
    { name: 'desktop', use: DESKTOP, grep: /@desktop|@both/ },
  ],
});
