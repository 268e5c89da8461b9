import pLimit from 'p-limit';

import type * as SlipEncoder from '@/lib/slip/encodeSlip';
import type { OutputMode, Slip } from '@/lib/slip/types';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import type { PrinterStore } from '@/store/printerStore';

import { PrinterError } from './errors';
import { readPrinter, writePrinter, type Printer } from './printerStorage';
import type { DiscoveredDevice, PrinterConnection, PrinterTransport } from '@/lib/services/printerTransport';

export type PrintSlip = (slip: Slip, outputMode?: OutputMode) => Promise<void>;

export type PrinterDevice = {
  loadPrinter: () => Promise<Printer | null>;
  /** null forgets the printer. */
  savePrinter: (printer: Printer | null) => Promise<void>;
  /** Saves `device` as the printer once a connection to it has succeeded. */
  pairPrinter: (device: DiscoveredDevice) => Promise<void>;
  /** Connects only for the duration of `printSlips`, because a connected printer is unavailable to other phones. */
  runPrintSession: (printSlips: (printSlip: PrintSlip, printer: Printer) => Promise<void>) => Promise<void>;
};

type PrinterDeviceOptions = { store: PrinterStore; storage: KeyValueStorage; transport: PrinterTransport };

async function assertPaperLoaded(connection: PrinterConnection): Promise<void> {
  if (await connection.isPaperOut()) throw new PrinterError('paperOut');
}

export function createPrinterDevice({ store, storage, transport }: PrinterDeviceOptions): PrinterDevice {
  const runWithBluetooth = pLimit(1);

  async function loadPrinter(): Promise<Printer | null> {
    const printer = store.getState().printer ?? (await readPrinter(storage));
    store.setState({ printer });
    return printer;
  }

  async function savePrinter(printer: Printer | null): Promise<void> {
    await writePrinter(storage, printer);
    store.setState({ printer });
  }

  async function pairPrinter({ deviceId, name }: DiscoveredDevice): Promise<void> {
    await transport.requestAccess();
    const connection = await transport.connect(deviceId);
    await connection.disconnect();
    // 58 mm raster output is correct on every printer. The test slip can then select the faster text output.
    await savePrinter({ deviceId, name, paperWidth: 58, outputMode: 'raster' });
    if (store.getState().errorCode !== 'storage') store.setState({ errorCode: null });
  }

  const runPrintSession: PrinterDevice['runPrintSession'] = async (printSlips) => {
    await transport.requestAccess();
    const printer = await loadPrinter();
    if (!printer) throw new PrinterError('notPaired');
    // Loaded on first use, so that start-up evaluates neither the glyph table nor the CP949 tables.
    const { encodeSlip, RECOVERY_BYTES }: typeof SlipEncoder = require('@/lib/slip/encodeSlip');

    const connection = await transport.connect(printer.deviceId);
    const printSlip: PrintSlip = async (slip, outputMode = printer.outputMode) => {
      await connection.writeBytes(encodeSlip(slip, { paperWidth: printer.paperWidth, outputMode }));
      await assertPaperLoaded(connection);
    };
    try {
      // The previous connection, possibly another phone's, may have ended in the middle of an image.
      await connection.writeBytes(RECOVERY_BYTES);
      await assertPaperLoaded(connection);
      await printSlips(printSlip, printer);
    } finally {
      await connection.disconnect();
    }
  };

  return {
    loadPrinter,
    savePrinter,
    pairPrinter: (device) => runWithBluetooth(() => pairPrinter(device)),
    runPrintSession: (printSlips) => runWithBluetooth(() => runPrintSession(printSlips)),
  };
}
