import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium } from './e2e/support/chromium';
import { LIBRETRANSLATE_URL } from './e2e/support/libretranslate';
import { API_PORT, API_URL, PREVIEW_URL } from './e2e/support/servers';

// Both the preview and the tests' API client read the app's own setting.
process.env.EXPO_PUBLIC_API_URL = API_URL;

// `--dev` keeps React's warnings. Metro's default on two cores is one worker.
const EXPORT_PREVIEW_COMMAND = `npx expo export --platform web --dev --no-minify --max-workers ${availableParallelism()} dev/preview`;

// The first start compiles the Go server and the preview.
const SERVER_START_TIMEOUT_MS = 480_000;
const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: './e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: './e2e/screenshots' },
  ],
  webServer: [
    {
      name: 'libretranslate',
      command: 'npx tsx e2e/support/libretranslate-server.ts',
      url: `${LIBRETRANSLATE_URL}/languages`,
      reuseExistingServer,
    },
    {
      name: 'api',
      command: `go run ./dev -ephemeral -listen-address 127.0.0.1:${API_PORT}`,
      cwd: 'server',
      env: { LIBRETRANSLATE_URL },
      url: `${API_URL}/readyz`,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },

      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
    {
      name: 'preview',
      command: `${EXPORT_PREVIEW_COMMAND} && npx tsx e2e/support/preview-server.ts`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
  ],
});
