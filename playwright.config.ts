import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/server/chromium.mts';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/playwright',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: process.env.CLAPMARK_URL,
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['microphone', 'camera'],
    screenshot: 'only-on-failure',
    launchOptions: {...getChromiumLaunchOptions(), args: ['--use-fake-device-for-media-stream']},
  },
});
