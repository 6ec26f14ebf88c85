const { defineConfig } = require('@playwright/test');
const which = require('which');

const PREVIEW_PORT = 8082;

// Set PREVIEW_URL to reuse the preview of a running `npm run dev`.
const previewServer = {
  command: `npx expo start dev --localhost --port ${PREVIEW_PORT}`,
  url: `http://localhost:${PREVIEW_PORT}/status`,
  env: {
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_METRO_LAZY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
  timeout: 120_000,
};

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  webServer: process.env.PREVIEW_URL ? undefined : previewServer,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: process.env.TEST_OUTPUT_DIRECTORY ?? 'test-results',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync('chromium', { nothrow: true }) ??
        which.sync('chromium-browser'),
      // Pages may name other hosts (shops), and tests must never reach them.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
  projects: [
    { name: 'guest', testMatch: 'guest/**/*.spec.js' },
    { name: 'app', testMatch: 'app/**/*.spec.js' },
    {
      name: 'screenshots',
      testMatch: '**/*.screenshots.js',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
