import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/browser';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, locale: 'en-US', actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
