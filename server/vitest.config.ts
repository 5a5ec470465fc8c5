import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/faults/**'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/setup.ts',
    // Far from South Africa, so a date taken from the process time zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
    // Loading the server takes longer than most test files. Each file still gets a database of its own.
    isolate: false,
    maxWorkers: '100%',
    restoreMocks: true,
    slowTestThreshold: 5000,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
