import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pTimeout from 'p-timeout';
import { ConnectionPriority, type BleManager, type Characteristic } from 'react-native-ble-plx';

import { PrinterError } from '../errors';
import type { PrinterConnection } from '@/lib/services/printerTransport';
import { selectCharacteristics, type PrinterCharacteristics } from './characteristics';
import { monitorPaperStatus } from './monitorPaperStatus';
import { toPrinterError } from './toPrinterError';
import { waitInForeground } from './waitInForeground';

const CONNECT_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 5000;
const DISCONNECT_TIMEOUT_MS = 2000;
/** Without a response there is no flow control. */
const CHUNK_INTERVAL_MS = 20;
/** Disconnecting drops the unacknowledged chunks that the phone has not transmitted yet. */
const FLUSH_DELAY_MS = 500;

const ATT_HEADER_BYTES = 3;
/** Some printers accept a larger MTU and then drop longer writes. */
const MAX_CHUNK_BYTES = 100;

const KEEP_AWAKE_TAG = 'printer';

type GattConnection = PrinterCharacteristics & { mtu: number };

/** The priority and the MTU only affect speed, so a printer may reject either request. iOS ignores both. */
async function connectGatt(manager: BleManager, deviceId: string): Promise<GattConnection> {
  const connectedDevice = await manager.connectToDevice(deviceId);
  await connectedDevice.requestConnectionPriority(ConnectionPriority.High).catch(() => undefined);
  const device = await connectedDevice.discoverAllServicesAndCharacteristics();
  const { mtu } = await device.requestMTU(MAX_CHUNK_BYTES + ATT_HEADER_BYTES).catch(() => device);
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return { ...selectCharacteristics(characteristics.flat()), mtu };
}

/** Also cancels a connection attempt. The library rejects when the device is already disconnected. */
async function disconnectGatt(manager: BleManager, deviceId: string): Promise<void> {
  const disconnection = manager.cancelDeviceConnection(deviceId);
  await pTimeout(disconnection, { milliseconds: DISCONNECT_TIMEOUT_MS }).catch(() => undefined);
}

/** Returns the function that releases the lock. Android rejects both calls while the app has no activity. */
function acquireWakeLock(): () => void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
}

async function writeChunk(characteristic: Characteristic, chunk: Uint8Array): Promise<void> {
  const base64 = btoa(String.fromCharCode(...chunk));
  if (characteristic.isWritableWithResponse) {
    await characteristic.writeWithResponse(base64);
  } else {
    await characteristic.writeWithoutResponse(base64);
    if (!(await waitInForeground(CHUNK_INTERVAL_MS))) throw new PrinterError('interrupted');
  }
}

async function writeBytes({ write, mtu }: GattConnection, bytes: Uint8Array): Promise<void> {
  const chunkLength = Math.min(mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES);
  try {
    for (let offset = 0; offset < bytes.length; offset += chunkLength) {
      const chunk = bytes.subarray(offset, offset + chunkLength);
      await pTimeout(writeChunk(write, chunk), { milliseconds: WRITE_TIMEOUT_MS });
    }
  } catch (error) {
    throw toPrinterError(error);
  }
}

/** Keeps the screen awake until `disconnect`, because locking it stops the timers that pace the writes. */
export async function openBleConnection(manager: BleManager, deviceId: string): Promise<PrinterConnection> {
  const releaseWakeLock = acquireWakeLock();

  async function releasePrinter(): Promise<void> {
    await disconnectGatt(manager, deviceId);
    releaseWakeLock();
  }

  let gatt: GattConnection;
  try {
    gatt = await pTimeout(connectGatt(manager, deviceId), { milliseconds: CONNECT_TIMEOUT_MS });
  } catch (error) {
    await releasePrinter();
    throw toPrinterError(error);
  }
  const paperStatus = monitorPaperStatus(gatt.status, (bytes) => writeBytes(gatt, bytes));

  async function closeConnection(): Promise<void> {
    paperStatus.unsubscribe();
    if (!gatt.write.isWritableWithResponse) await waitInForeground(FLUSH_DELAY_MS);
    await releasePrinter();
  }

  return {
    writeBytes: (bytes) => writeBytes(gatt, bytes),
    isPaperOut: paperStatus.isPaperOut,
    disconnect: closeConnection,
  };
}
