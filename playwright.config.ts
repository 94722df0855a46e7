import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/getLaunchOptions';

const PORT = 8090;
/** Set PREVIEW_URL to test a running preview instead of a new production build. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts' },
  ],
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --single --quiet --port ${PORT}`,
        port: PORT,
        timeout: 900_000,
      },
});
