import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8099);

export const WEB_SERVER = {
  // By default Metro bundles on one core of two.
  command: `expo start dev --port ${port} --max-workers ${Math.min(4, availableParallelism())}`,
  port,
  reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
  timeout: 300_000,
};

export default defineConfig({
  testDir: 'test/e2e',
  // The first test of a new checkout also waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 392, height: 852 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: WEB_SERVER,
});
