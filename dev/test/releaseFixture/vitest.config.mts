import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** The recorder runs under Vitest, because it uses the virtual phone and clock of the sync tests. */
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('../../../mobile', import.meta.url)) } },
  test: {
    include: ['dev/test/releaseFixture/recordFixture.ts'],
    setupFiles: 'mobile/test/sync/support/resetClock.ts',
    globalSetup: 'server/test/support/globalSetup.ts',
    testTimeout: 120_000,
  },
});
