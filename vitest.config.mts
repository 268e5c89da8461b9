import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const PRODUCTION_TESTS = 'server/test/production/*.test.ts';

export default defineConfig({
  test: {
    // Each worker opens its own connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // A zone far from Korea shows that no result depends on the zone of the device or server.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      { extends: true, test: { name: 'core', isolate: false, include: ['core/{src,test}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/{src,test}/**/*.test.{ts,tsx}'],
          exclude: [PRODUCTION_TESTS],
          // Each test creates its own store, so a worker loads the server once for all its files.
          isolate: false,
          setupFiles: 'server/test/support/resetClock.ts',
          globalSetup: 'server/test/support/globalSetup.ts',
        },
      },
      {
        extends: true,
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        test: {
          name: 'sync',
          include: ['mobile/test/sync/*.vitest.ts'],
          isolate: false,
          restoreMocks: true,
          setupFiles: 'mobile/test/sync/support/resetClock.ts',
          globalSetup: 'server/test/support/globalSetup.ts',
        },
      },
      {
        extends: true,
        test: { name: 'production', include: [PRODUCTION_TESTS], globalSetup: 'server/test/production/globalSetup.ts' },
      },
    ],
  },
});
