import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { PrinterError, type PrinterErrorCode } from '../errors';

const ERROR_CODES: Partial<Record<BleErrorCode, PrinterErrorCode>> = {
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

export function toPrinterError(error: unknown, defaultCode: PrinterErrorCode = 'notConnected'): PrinterError {
  if (error instanceof PrinterError) return error;
  const code = error instanceof BleError ? ERROR_CODES[error.errorCode] : undefined;
  return new PrinterError(code ?? defaultCode, error);
}
