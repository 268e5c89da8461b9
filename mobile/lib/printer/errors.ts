import { StorageError } from '@/lib/storage/keyValueStorage';

export type PrinterErrorCode =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'locationOff'
  | 'scanFailed'
  | 'notPaired'
  | 'notConnected'
  | 'notAPrinter'
  | 'interrupted'
  | 'paperOut'
  | 'dayUnavailable'
  | 'queueFull'
  | 'storage'
  | 'unknown';

export class PrinterError extends Error {
  readonly code: PrinterErrorCode;

  constructor(code: PrinterErrorCode, cause?: unknown) {
    super(`A printer operation failed with code ${code}.`, { cause });
    this.name = 'PrinterError';
    this.code = code;
  }
}

export function getPrinterErrorCode(error: unknown): PrinterErrorCode {
  if (error instanceof PrinterError) return error.code;
  return error instanceof StorageError ? 'storage' : 'unknown';
}
