import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['source'] } },
  // The global setup runs in this Vite environment.
  environments: { __vitest__: { resolve: { conditions: ['source'] } } },
  test: {
    include: ['{acceptance,journeys}/**/*.test.ts'],
    globalSetup: 'support/global-setup.ts',
    setupFiles: 'support/locator-matchers.ts',
    // Each file has its own server and database, so the files can share modules and a browser.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
