import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: [mode === 'check' ? 'test/**/*.check.ts' : 'test/**/*.test.ts'],
    globalSetup: ['test/support/global-setup.ts'],
    setupFiles: ['test/support/file-setup.ts'],
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The teardown drops one database for each test app.
    teardownTimeout: 180_000,
  },
}));
