import { scheduleTask } from './virtualClock';

const WRITE_DELAY_MS = 20;

/** Returns one process's access to disk.rows. A write takes time, and is lost if the process is killed meanwhile. */
export function openVirtualStorage(disk, isKilled) {
  const { rows } = disk;

  function scheduleWrite(write) {
    return new Promise((resolve, reject) => {
      scheduleTask(() => {
        if (isKilled()) return;
        if (disk.shouldFailWrite()) reject(new Error('disk full'));
        else resolve(write());
      }, WRITE_DELAY_MS);
    });
  }

  function removeRow(key) {
    if (rows.has(key)) disk.usedBytes -= Buffer.byteLength(key + rows.get(key));
    rows.delete(key);
  }

  function writeRow([key, value]) {
    removeRow(key);
    rows.set(key, value);
    disk.usedBytes += Buffer.byteLength(key + value);
    disk.peakBytes = Math.max(disk.peakBytes, disk.usedBytes);
    disk.writtenRows.push([key, value]);
  }

  return {
    // Like AsyncStorage, it answers after the writes that were requested before it.
    getAllKeys: () => new Promise((resolve) => scheduleTask(() => resolve([...rows.keys()]), WRITE_DELAY_MS)),
    getItem: async (key) => rows.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: (newRows) => scheduleWrite(() => newRows.forEach(writeRow)),
    multiRemove: (keys) => scheduleWrite(() => keys.forEach(removeRow)),
  };
}

export function createVirtualDisk() {
  return { rows: new Map(), writtenRows: [], usedBytes: 0, peakBytes: 0, shouldFailWrite: () => false };
}

/** Returns every mutation that `phone` has ever stored. */
export function listStoredMutations(phone) {
  const mutations = phone.disk.writtenRows
    .filter(([key]) => key.startsWith('mutations/'))
    .flatMap(([, text]) => JSON.parse(text).mutation ?? []);
  return [...new Map(mutations.map((mutation) => [mutation.id, mutation])).values()];
}
