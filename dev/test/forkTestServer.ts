import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startTestClock } from './testClock';

/** Starts the development server on a temporary database in a child process, and sets TEST_API_URL to its address. */
export async function forkTestServer() {
  startTestClock();
  const child = fork(path.join(__dirname, '../api/testServerProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [apiUrl] = await Promise.race([once(child, 'message'), exit]);
  if (typeof apiUrl !== 'string') throw new Error(`the test server exited with code ${child.exitCode}`);
  process.env.TEST_API_URL = apiUrl;

  return async function stopTestServer() {
    child.disconnect();
    await exit;
  };
}
