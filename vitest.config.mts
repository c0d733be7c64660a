import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev/server}/**/*.test.ts'],
    // A test file can hold 30 connections, and a stock PostgreSQL allows 100.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
