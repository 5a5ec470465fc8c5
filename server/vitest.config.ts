import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/setup.ts',
    // Far from South Africa, so a date taken from the process time zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
    restoreMocks: true,
    slowTestThreshold: 5000,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
