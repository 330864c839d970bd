import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { colorScheme: 'light', viewport: { width: 360, height: 640 } },
  landscape: { colorScheme: 'light', viewport: { width: 800, height: 360 } },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 240_000,
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use: { deviceScaleFactor: 2, ...use } })),
});
