import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const PRODUCTION_PORT = 8082;

/** The address of a running `npm run dev`. Without it, a production preview is started. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PRODUCTION_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Detroit',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'accessibility', testDir: 'tests/screenshots' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run dev -- --no-dev --minify --port ${PRODUCTION_PORT}`,
        env: { CI: '1', BROWSER: 'none', EXPO_NO_TELEMETRY: '1' },
        port: PRODUCTION_PORT,
      },
});
