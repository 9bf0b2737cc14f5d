// `npm run screenshots`. SKIP_EXPORT=1 reuses the last export of the app,
// `-- --grep <name>` selects scenes, and `-- --project <name>` a variant.
import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';
import { VARIANTS } from './support/variants';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../test-results/screenshots',
  reporter: 'line',
  // On a busy machine, a toast can dismiss itself before its screenshot.
  retries: 1,
  use: { deviceScaleFactor: 2, reuseContext: true },
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use })),
});
