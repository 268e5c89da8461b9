import { expect, it, onTestFinished } from 'vitest';
import { createFileWorker } from '../../src/modules/files/fileWorker';

const CSV_FILE = Buffer.from('name\nKim');
const HTML_FILE = Buffer.from('<table></table>');

/** Returns a function that processes a file with one task of fixtures/testTasks.mjs. */
function createTestWorker(limits = {}) {
  const worker = createFileWorker(new URL('fixtures/testTasks.mjs', import.meta.url), {
    heapMegabytes: 32,
    taskTimeoutMs: 60_000,
    queueLength: 1,
    ...limits,
  });
  onTestFinished(() => worker.terminateThread());
  return (name, content = CSV_FILE) => worker.processFile(content, (runTask) => runTask({ name }));
}

it('rejects a file that exceeds the heap limit', async () => {
  await expect(createTestWorker()('exhaustHeap')).rejects.toMatchObject({ code: 'import_file_too_complex' });
});

it('rejects a file that exceeds the timeout', async () => {
  const processFile = createTestWorker({ taskTimeoutMs: 200 });

  await expect(processFile('blockThread')).rejects.toMatchObject({ code: 'import_file_too_complex' });
});

it('processes a queued file after another one has ended its thread', async () => {
  const processFile = createTestWorker();

  const [, queuedResult] = await Promise.allSettled([processFile('exhaustHeap'), processFile('getThreadId')]);

  expect(queuedResult.status).toBe('fulfilled');
});

it('rejects a file when the queue is full', async () => {
  const processFile = createTestWorker({ queueLength: 1 });

  const results = await Promise.allSettled([1, 2, 3].map(() => processFile('getThreadId')));

  expect(results.map(({ reason }) => reason?.code)).toEqual([undefined, undefined, 'too_many_uploads']);
});

it('does not reuse the thread that read a workbook', async () => {
  const processFile = createTestWorker();

  const workbookThreadId = await processFile('getThreadId', HTML_FILE);

  expect(await processFile('getThreadId')).not.toBe(workbookThreadId);
});
