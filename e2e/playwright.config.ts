import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './support/addresses';

export default defineConfig({
  outputDir: '../test-results',
  // The tests share one server, and some set its clock.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'week', testDir: 'week' },
    { name: 'bench', testDir: 'bench', testMatch: '*.ts' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.ts' },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-ZA',
    // Far from South Africa, so a date taken from the phone's time zone fails a test.
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', '--use-fake-device-for-media-stream'],
    },
  },
  webServer: [
    {
      command: 'npx tsx dev/main.ts --scratch-database=e2e',
      cwd: '../server',
      env: { PORT: String(API_PORT), APP_LINK_PREFIX: `${APP_URL}/` },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    { command: 'npx sirv mobile/dev/dist --single --quiet', cwd: '..', env: { PORT: String(APP_PORT) }, url: APP_URL },
  ],
});
