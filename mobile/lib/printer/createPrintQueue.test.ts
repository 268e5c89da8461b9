import { createPrinterStore } from '@/store/printerStore';
import { createMemoryStorage } from '@/test/createMemoryStorage';
import { decodeTextSlip } from '@/test/decodeEscPos';

import { createFakePrinterTransport, FAKE_PRINTER } from '../../../dev/fakePrinterTransport';
import { createPrinterDevice } from './createPrinterDevice';
import { createPrintQueue } from './createPrintQueue';

function buildJobs(...orderIds) {
  return orderIds.map((orderId) => ({ type: 'order', date: '2027-03-10', orderId }));
}

/** The slip of a job is its orderId. */
async function openQueue({ storage = createMemoryStorage(), storeId = 'store-1' } = {}) {
  const store = createPrinterStore();
  const transport = createFakePrinterTransport();
  const device = createPrinterDevice({ store, storage, transport });
  await device.savePrinter({ ...FAKE_PRINTER, paperWidth: 58, outputMode: 'text' });
  const isSessionActive = jest.fn(() => true);
  const prepareJob = jest.fn(async (job) => ({ slip: [{ type: 'text', text: job.orderId }] }));
  const queue = createPrintQueue({ store, storage, storeId, device, prepareJob, isSessionActive });
  const getPrintedIds = () => transport.getSlips().flatMap(decodeTextSlip);
  return { ...queue, store, storage, transport, prepareJob, isSessionActive, getPrintedIds };
}

async function storeJobs(...orderIds) {
  const queue = await openQueue();
  await queue.addJobs(buildJobs(...orderIds));
  return queue;
}

it('resumes at the failed slip after a restart', async () => {
  const firstQueue = await storeJobs('a', 'b', 'c');
  firstQueue.transport.faults.maxSlipCount = 1;
  await firstQueue.printJobs();

  const queue = await openQueue({ storage: firstQueue.storage });
  await queue.printJobs();

  expect(queue.getPrintedIds()).toEqual(['b', 'c']);
});

it('prints a job once when it is added twice', async () => {
  const queue = await storeJobs('a');
  await queue.addJobs(buildJobs('a', 'b'));

  await Promise.all([queue.printJobs(), queue.printJobs()]);

  expect(queue.getPrintedIds()).toEqual(['a', 'b']);
});

it('keeps the slip during which the paper ran out', async () => {
  const queue = await storeJobs('a');
  queue.transport.subscribeToSlips(() => (queue.transport.faults.isPaperOut = true));

  await queue.printJobs();

  expect(queue.store.getState()).toMatchObject({ errorCode: 'paperOut', jobs: [{ orderId: 'a' }] });
});

it.each([1, Infinity])('disconnects from a printer that takes %s slips', async (maxSlipCount) => {
  const queue = await storeJobs('a', 'b');
  queue.transport.faults.maxSlipCount = maxSlipCount;

  await queue.printJobs();

  expect(queue.transport.isConnected()).toBe(false);
});

it('skips an order that no longer exists', async () => {
  const queue = await storeJobs('a', 'b');
  queue.prepareJob.mockResolvedValueOnce(null);

  await queue.printJobs();

  expect(queue.getPrintedIds()).toEqual(['b']);
});

it('does not overwrite stored jobs after a failed read', async () => {
  const { storage } = await storeJobs('a');
  const queue = await openQueue({ storage });
  storage.getItem.mockRejectedValueOnce(new Error('I/O error'));

  await expect(queue.addJobs(buildJobs('b'))).rejects.toMatchObject({ name: 'StorageError' });
  await queue.printJobs();

  expect(queue.getPrintedIds()).toEqual(['a']);
});

it('replaces a queue in an unknown format only when it is discarded', async () => {
  const queue = await openQueue();
  queue.storage.rows.set('print-queue', '{"version":2}');
  await expect(queue.addJobs(buildJobs('a'))).rejects.toMatchObject({ name: 'StorageError' });

  await queue.discardJobs();
  await queue.addJobs(buildJobs('b'));

  expect(queue.store.getState().jobs).toMatchObject([{ orderId: 'b' }]);
});

it('does not list a job that could not be stored', async () => {
  const queue = await openQueue();
  queue.storage.multiSet.mockRejectedValueOnce(new Error('Disk full'));

  await expect(queue.addJobs(buildJobs('a'))).rejects.toMatchObject({ name: 'StorageError' });

  expect(queue.store.getState().jobs).toEqual([]);
});

it('rejects jobs beyond its byte budget', async () => {
  const orderIds = Array.from({ length: 1300 }, (_, index) => String(index).padStart(36, '0'));

  await expect(storeJobs(...orderIds)).rejects.toMatchObject({ code: 'queueFull' });
});

it("ignores another store's jobs", async () => {
  const { storage } = await storeJobs('a');

  expect(await (await openQueue({ storage, storeId: 'store-2' })).printJobs()).toBe(0);
});

it('writes nothing after the session ends during a batch', async () => {
  const queue = await storeJobs('a', 'b');
  queue.transport.subscribeToSlips(() => queue.isSessionActive.mockReturnValue(false));
  queue.storage.multiSet.mockClear();

  await queue.printJobs();

  expect(queue.storage.multiSet).not.toHaveBeenCalled();
});
