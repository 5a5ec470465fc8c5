import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.ts';

export default defineConfig({
  test: { ...baseConfig.test, include: ['test/faults/*.test.ts'], exclude: [], testTimeout: 300_000 },
});
