import { randomUUID } from 'node:crypto';

import { ApiError, NetworkError } from '@/lib/api/errors';
import { systemClock } from '@/lib/clock/clock';
import { createMemoryStorage } from '@/test/createMemoryStorage';

import { createMutationQueue } from './createMutationQueue';
import { openMutationLog } from './openMutationLog';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const buildInput = (delta) => ({ type: 'addProduction', menuItemId: 'item', itemName: 'Japchae', body: { delta } });
const buildApiError = (status) => new ApiError(status, { code: 'item_not_found', message: '', details: {} });
const listDeltas = (mutations) => mutations.map(({ body }) => body.delta);
const failRequest = () => Promise.reject(new NetworkError('timeout'));
const stallRequest = () => new Promise(() => undefined);

async function openQueue({
  storage = createMemoryStorage(),
  userId = 'user',
  isOnline = true,
  send = async () => 'response',
} = {}) {
  const log = await openMutationLog(
    { storage, clock: systemClock, generateId: randomUUID },
    { userId, storeId: 'store' },
  );
  const sendMutation = jest.fn(send);
  const queue = createMutationQueue({
    log,
    clock: systemClock,
    isOnline: () => isOnline,
    sendMutation,
    onSent: jest.fn(),
  });
  const listSent = () => sendMutation.mock.calls.map(([mutation]) => mutation);
  return { ...queue, storage, sendMutation, listSent };
}

/** Returns the storage of a device that was switched off with one pending mutation for each of `deltas`. */
async function createStorageWithPending(deltas) {
  const queue = await openQueue({ isOnline: false, send: failRequest });
  await queue.enqueueMutation(deltas.map(buildInput));
  queue.close();
  return queue.storage;
}

describe('enqueueUndoable', () => {
  async function openQueueWithUndoable() {
    const queue = await openQueue();
    void queue.enqueueUndoable([buildInput(1)]);
    await jest.advanceTimersByTimeAsync(4999);
    return queue;
  }

  it('sends after 5 s', async () => {
    const queue = await openQueueWithUndoable();
    expect(queue.listSent()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);

    expect(listDeltas(queue.listSent())).toEqual([1]);
  });

  it('sends before the next mutation', async () => {
    const queue = await openQueueWithUndoable();

    await queue.enqueueMutation(buildInput(2));

    expect(listDeltas(queue.listSent())).toEqual([1, 2]);
  });

  it('is pending after a restart within the undo period', async () => {
    const { storage } = await openQueueWithUndoable();

    const { store } = await openQueue({ storage });

    expect(listDeltas(store.getState().pending)).toEqual([1]);
  });

  it('never sends an undone mutation', async () => {
    const queue = await openQueueWithUndoable();

    await queue.undoMutations();
    await jest.runAllTimersAsync();

    expect(queue.listSent()).toEqual([]);
    expect((await openQueue({ storage: queue.storage })).store.getState().pending).toEqual([]);
  });
});

describe('enqueueMutation', () => {
  it("resolves to the server's response", async () => {
    const queue = await openQueue();

    expect(await queue.enqueueMutation(buildInput(1))).toEqual({ status: 'applied', response: 'response' });
  });

  it('rejects an array with an invalid body and sends none of it', async () => {
    const queue = await openQueue();

    const result = await queue.enqueueMutation([buildInput(1), buildInput(0.5)]);

    expect(result.error.name).toBe('ZodError');
    expect(queue.listSent()).toEqual([]);
  });

  it('rejects a mutation that cannot be stored and does not send it', async () => {
    const queue = await openQueue();
    queue.storage.multiSet.mockRejectedValueOnce(new Error('disk full'));

    const result = await queue.enqueueMutation(buildInput(1));

    expect(result.error.name).toBe('StorageError');
    expect(queue.listSent()).toEqual([]);
  });

  it('resolves to pending without waiting for a request when offline', async () => {
    const queue = await openQueue({ isOnline: false, send: stallRequest });

    expect(await queue.enqueueMutation(buildInput(1))).toEqual({ status: 'pending' });
  });

  it('resolves to pending when the request of an earlier mutation fails', async () => {
    const queue = await openQueue({
      send: () => new Promise((resolve) => setTimeout(resolve, 10_000)).then(failRequest),
    });
    void queue.enqueueMutation(buildInput(1));

    const result = queue.enqueueMutation(buildInput(2));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ status: 'pending' });
  });

  it('drops a rejected mutation and the rest of its array', async () => {
    const queue = await openQueue();
    queue.sendMutation.mockResolvedValueOnce({}).mockRejectedValueOnce(buildApiError(409));

    const result = await queue.enqueueMutation([1, 2, 3].map(buildInput));

    expect(result.error.code).toBe('item_not_found');
    expect((await openQueue({ storage: queue.storage })).store.getState()).toMatchObject({ pending: [], rejected: [] });
  });
});

describe('settleAppliedMutations', () => {
  it('keeps a mutation for the next pull when its deletion fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const queue = await openQueue();
    await queue.enqueueMutation(buildInput(1));
    queue.storage.multiRemove.mockRejectedValueOnce(new Error('disk full'));

    await queue.settleAppliedMutations(queue.listAppliedMutations(), 1);

    expect(listDeltas(queue.listAppliedMutations())).toEqual([1]);
  });
});

describe('sending', () => {
  it('has one request in flight at a time', async () => {
    const queue = await openQueue({ isOnline: false, send: stallRequest });

    await queue.enqueueMutation(buildInput(1));
    await queue.enqueueMutation(buildInput(2));

    expect(listDeltas(queue.listSent())).toEqual([1]);
  });

  it('marks a mutation as saved offline only after it resolved to pending', async () => {
    const queue = await openQueue();
    queue.sendMutation.mockImplementationOnce(failRequest);

    await queue.enqueueMutation(buildInput(1));
    await jest.advanceTimersByTimeAsync(1000);

    expect(queue.sendMutation.mock.calls.map(([, isSavedOffline]) => isSavedOffline)).toEqual([false, true]);
  });

  it('doubles the retry delay up to 30 s', async () => {
    const startTime = Date.now();
    const attemptSeconds = [];
    const queue = await openQueue({
      send: () => {
        attemptSeconds.push((Date.now() - startTime) / 1000);
        return failRequest();
      },
    });

    await queue.enqueueMutation(buildInput(1));
    await jest.advanceTimersByTimeAsync(100_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it.each([401, 429, 503])('keeps a mutation pending after repeated %i responses', async (status) => {
    const queue = await openQueue({ send: () => Promise.reject(buildApiError(status)) });

    await queue.enqueueMutation(buildInput(1));
    await jest.advanceTimersByTimeAsync(600_000);

    expect(listDeltas(queue.store.getState().pending)).toEqual([1]);
  });

  it('lists a mutation as rejected after five 500 responses', async () => {
    const queue = await openQueue({ send: () => Promise.reject(buildApiError(500)) });

    await queue.enqueueMutation(buildInput(1));
    await jest.advanceTimersByTimeAsync(600_000);

    expect(queue.listSent()).toHaveLength(5);
    expect(queue.store.getState().rejected).toHaveLength(1);
  });

  it('continues after a rejected mutation', async () => {
    const queue = await openQueue({ storage: await createStorageWithPending([1, 2, 3]) });
    queue.sendMutation.mockRejectedValueOnce(buildApiError(409));

    await queue.sendPendingMutations();

    expect(listDeltas(queue.listSent())).toEqual([1, 2, 3]);
  });

  it('writes one row for each of 500 replayed mutations', async () => {
    const queue = await openQueue({ storage: await createStorageWithPending(Array(500).fill(1)) });
    queue.storage.multiSet.mockClear();

    await queue.sendPendingMutations();

    expect(queue.storage.multiSet.mock.calls.flatMap(([rows]) => rows)).toHaveLength(500);
  });
});

describe('after a restart', () => {
  it('replays in order and continues the sequence', async () => {
    const queue = await openQueue({ storage: await createStorageWithPending([7, 8]) });

    await queue.enqueueMutation(buildInput(9));

    expect(queue.listSent().map(({ sequence, body }) => `${sequence}: ${body.delta}`)).toEqual([
      '1: 7',
      '2: 8',
      '3: 9',
    ]);
  });

  it('marks a restored mutation as saved offline', async () => {
    const queue = await openQueue({ storage: await createStorageWithPending([1]) });

    await queue.sendPendingMutations();

    expect(queue.sendMutation).toHaveBeenCalledWith(expect.anything(), true);
  });

  it("does not send another user's mutations", async () => {
    const queue = await openQueue({ storage: await createStorageWithPending([1]), userId: 'other' });

    await queue.sendPendingMutations();

    expect(queue.listSent()).toEqual([]);
  });

  it('still lists a rejected mutation with its reason', async () => {
    const storage = await createStorageWithPending([1]);
    await (await openQueue({ storage, send: () => Promise.reject(buildApiError(409)) })).sendPendingMutations();

    const { store } = await openQueue({ storage });

    expect(store.getState()).toMatchObject({ overlay: [], rejected: [{ error: { code: 'item_not_found' } }] });
  });

  it('loses nothing to a failed read', async () => {
    const storage = await createStorageWithPending([1]);
    storage.multiGet.mockRejectedValueOnce(new Error('read failed'));
    await expect(openQueue({ storage })).rejects.toThrow('read failed');

    const { store } = await openQueue({ storage });

    expect(listDeltas(store.getState().pending)).toEqual([1]);
  });
});
