import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser'];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = directories.flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 360, height: 740 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
  },
});
