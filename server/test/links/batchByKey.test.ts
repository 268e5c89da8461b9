import { expect, it, vi } from 'vitest';
import { batchByKey } from '../../src/modules/links/batchByKey';

it('collects the calls made during a batch into batches of at most maxBatchSize', async () => {
  const processBatch = vi.fn(async (_key, inputs) => inputs);
  const submit = batchByKey(processBatch, 2);

  await Promise.all([1, 2, 3, 4].map((input) => submit('key', input)));

  expect(processBatch.mock.calls.map(([, inputs]) => inputs)).toEqual([[1], [2, 3], [4]]);
});

it('does not delay a key while another key is busy', async () => {
  const submit = batchByKey((key, inputs) => (key === 'busy' ? new Promise(() => {}) : Promise.resolve(inputs)), 10);
  void submit('busy', 1);

  expect(await submit('idle', 2)).toBe(2);
});

it('rejects only the call whose result is an Error', async () => {
  const submit = batchByKey(async (_key, inputs) => inputs, 10);

  const results = await Promise.allSettled([1, new Error('rejected'), 3].map((input) => submit('key', input)));

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it('processes the next batch after a batch fails', async () => {
  const processBatch = vi.fn(async (_key, inputs) => inputs).mockRejectedValueOnce(new Error('connection lost'));
  const submit = batchByKey(processBatch, 10);

  const results = await Promise.allSettled([submit('key', 1), submit('key', 2)]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
