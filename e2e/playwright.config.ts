// `npm run test:browser`. SKIP_EXPORT=1 reuses the last export of the app, and
// `-- --grep <name>` selects tests. The script loads tsx, since Playwright's
// own loader refuses the JSON imports of the contract and the server.
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PERMISSIONS } from './support/chromium';
import { VARIANTS } from './support/variants';

export default defineConfig({
  testDir: 'tests',
  outputDir: '../test-results/browser',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    ...VARIANTS.light,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'UTC',
    permissions: PERMISSIONS,
    screenshot: 'only-on-failure',
  },
});
