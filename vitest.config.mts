import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each server test file opens its own connection pool.
    maxWorkers: 2,
    projects: [
      // A zone far from Korea shows that no result depends on the zone of the device or server.
      {
        test: { name: 'core', include: ['core/**/*.test.ts'], env: { TZ: 'America/Los_Angeles' }, testTimeout: 60_000 },
      },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.{ts,tsx}'],
          env: { TZ: 'America/Los_Angeles' },
          globalSetup: 'server/test/support/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
