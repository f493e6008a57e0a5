import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,client,server,dev,test/server}/**/*.test.ts'],
    globalSetup: 'test/support/requireDatabase.ts',
    // Lets a worker load and start one server for all of its files.
    isolate: false,
    // Each worker runs its own servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
