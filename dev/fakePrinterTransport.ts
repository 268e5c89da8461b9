import { PrinterError, type PrinterErrorCode } from '@/lib/printer/errors';
import type { PrinterConnection, PrinterTransport } from '@/lib/services/printerTransport';

export const FAKE_PRINTER = { deviceId: 'fake-printer', name: 'Fake printer', isLikelyPrinter: true };
const FAKE_SPEAKER = { deviceId: 'fake-speaker', name: 'Fake speaker', isLikelyPrinter: false };

type Faults = {
  accessErrorCode: PrinterErrorCode | null;
  /** The printer goes out of range once it has printed this many slips. */
  maxSlipCount: number;
  isPaperOut: boolean;
};

export type FakePrinterTransport = PrinterTransport & {
  faults: Faults;
  /** The ESC/POS bytes of each printed slip. */
  getSlips: () => Uint8Array[];
  subscribeToSlips: (listener: () => void) => () => void;
  isConnected: () => boolean;
};

/** Returns a transport with one printer in range, which records its slips in memory. */
export function createFakePrinterTransport(): FakePrinterTransport {
  const faults: Faults = { accessErrorCode: null, maxSlipCount: Infinity, isPaperOut: false };
  const listeners = new Set<() => void>();
  let slips: Uint8Array[] = [];
  let isConnected = false;

  function assertInRange(): void {
    if (slips.length >= faults.maxSlipCount) throw new PrinterError('notConnected');
  }

  const connection: PrinterConnection = {
    async writeBytes(bytes) {
      assertInRange();
      // A printer ignores NUL bytes.
      if (bytes.every((byte) => byte === 0)) return;
      slips = [...slips, bytes];
      for (const listener of listeners) listener();
    },
    isPaperOut: async () => faults.isPaperOut,
    async disconnect() {
      isConnected = false;
    },
  };

  return {
    faults,
    getSlips: () => slips,
    subscribeToSlips(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isConnected: () => isConnected,
    async requestAccess() {
      if (faults.accessErrorCode) throw new PrinterError(faults.accessErrorCode);
    },
    async scanDevices(onDevice) {
      onDevice(FAKE_SPEAKER);
      onDevice(FAKE_PRINTER);
    },
    async connect(deviceId) {
      if (deviceId !== FAKE_PRINTER.deviceId) throw new PrinterError('notAPrinter');
      assertInRange();
      isConnected = true;
      return connection;
    },
  };
}
