import { defineConfig } from 'vitest/config';

// Code that runs on Node. The app's tests run in Jest (jest.config.js).
export default defineConfig({
  test: {
    globalSetup: 'server/src/testing/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{contract,server,plugins,benchmarks}/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.contract.test.ts'],
        },
      },
      {
        extends: true,
        test: { name: 'contract', include: ['server/**/*.contract.test.ts'] },
      },
    ],
  },
});
