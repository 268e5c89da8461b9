import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolveProjectPath = (relativePath) => fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url));

/** The recorder runs under Vitest, because it uses the virtual phone and clock of the sync tests. */
export default defineConfig({
  resolve: { alias: { '@': resolveProjectPath('mobile') } },
  test: {
    include: ['dev/test/releaseFixture/recordFixture.ts'],
    setupFiles: resolveProjectPath('mobile/test/sync/support/resetClock.ts'),
    globalSetup: resolveProjectPath('server/test/support/globalSetup.ts'),
    testTimeout: 120_000,
  },
});
