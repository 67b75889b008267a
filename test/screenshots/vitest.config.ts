import { defineConfig } from 'vitest/config';
import journeyConfig from '../vitest.config.ts';

export default defineConfig({
  ...journeyConfig,
  test: {
    ...journeyConfig.test,
    include: ['screenshots/*.test.ts'],
    reporters: 'verbose',
    testTimeout: 1_200_000,
  },
});
