import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/scripts/chromium';
import { localEnvironment, localStack } from './dev/scripts/localStack';

Object.assign(process.env, localEnvironment);

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  retries: 0,
  forbidOnly: true,
  workers: Math.max(1, Math.min(3, availableParallelism() - 1)),
  reporter: 'list',
  use: {
    baseURL: localStack.appUrl,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
