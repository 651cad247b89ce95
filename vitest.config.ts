// Unit tests beside the code, and API tests and fault drills under test/.

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/{shared,server}/src/**/__tests__/*.test.ts',
      'test/{api,gateways,drills}/*.test.ts',
    ],
    setupFiles: ['test/support/seed.ts'],
    // A server holds about 20 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
