import { defineConfig } from 'vitest/config';
import journeyConfig from '../vitest.config.ts';

export default defineConfig({
  test: {
    fileParallelism: false,
    reporters: 'verbose',
    projects: [
      {
        ...journeyConfig,
        test: {
          name: 'server',
          include: ['faults/*.test.ts'],
          globalSetup: '../backend/test/support/global-setup.ts',
          testTimeout: 300_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 60_000, interval: 250 } },
        },
      },
      {
        ...journeyConfig,
        test: {
          ...journeyConfig.test,
          name: 'browser',
          include: ['faults/browser/*.test.ts'],
          maxWorkers: 1,
          testTimeout: 300_000,
        },
      },
    ],
  },
});
