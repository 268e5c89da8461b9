import { onTestFinished } from 'vitest';

/** Disables the log of `app` until the test ends. For a test that causes a server error on purpose. */
export function muteLog(app) {
  const { level } = app.log;
  app.log.level = 'silent';
  onTestFinished(() => {
    app.log.level = level;
  });
}
