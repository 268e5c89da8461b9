import { createPrinterStore } from '@/store/printerStore';
import { createMemoryStorage } from '@/test/createMemoryStorage';
import { decodeRasterSlip } from '@/test/decodeEscPos';

import { createPrinterDevice } from './createPrinterDevice';

/** Returns every byte that one connection sends to print `slip` as images on 80 mm paper. */
async function recordPrintSession(slip) {
  const writes = [];
  const connection = { writeBytes: async (bytes) => writes.push(bytes), isPaperOut: jest.fn(), disconnect: jest.fn() };
  const transport = { requestAccess: jest.fn(), connect: async () => connection };
  const device = createPrinterDevice({ store: createPrinterStore(), storage: createMemoryStorage(), transport });
  await device.savePrinter({ deviceId: 'printer', name: 'Printer', paperWidth: 80, outputMode: 'raster' });
  await device.runPrintSession((printSlip) => printSlip(slip));
  return Buffer.concat(writes);
}

it('prints a whole slip wherever the previous connection was interrupted', async () => {
  const bytes = await recordPrintSession([
    { type: 'row', label: '#12', value: '배달', style: 'large' },
    { type: 'rule' },
  ]);
  const expectedPaper = decodeRasterSlip(bytes).join('\n');
  const chunkOffsets = Array.from({ length: Math.ceil(bytes.length / 20) }, (_, index) => index * 20);

  const garbledOffsets = chunkOffsets.filter((offset) => {
    const rows = decodeRasterSlip(Buffer.concat([bytes.subarray(0, offset), bytes]));
    return !rows.join('\n').endsWith(expectedPaper);
  });

  expect(garbledOffsets).toEqual([]);
});
