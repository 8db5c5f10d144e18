import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './test/support/chromium'

// Workers load this file too, and inherit the name. Runs side by side keep their own results.
process.env.FARNOD_TEST_RUN ??= String(process.pid)

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.FARNOD_TEST_RUN}`,
  globalSetup: './test/support/global-setup.ts',
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.FARNOD_APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
})
