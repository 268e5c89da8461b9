import type { BleManager, Characteristic } from 'react-native-ble-plx';

import type { PrinterConnection } from '../types';
import { selectCharacteristics, type PrinterCharacteristics } from './characteristics';
import { awaitWithTimeout, waitForDelay } from './timeouts';
import { toPrinterError } from './toPrinterError';

const CONNECT_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 5000;
const DISCONNECT_TIMEOUT_MS = 2000;
const STATUS_TIMEOUT_MS = 500;
/** Without a response there is no flow control. */
const CHUNK_INTERVAL_MS = 20;
/** Disconnecting drops the unacknowledged chunks that the phone has not transmitted yet. */
const FLUSH_DELAY_MS = 500;

const ATT_HEADER_BYTES = 3;
/** Some printers accept a larger MTU and then drop longer writes. */
const MAX_CHUNK_BYTES = 100;

/** DLE EOT 4 */
const REQUEST_PAPER_STATUS = Uint8Array.of(0x10, 0x04, 0x04);
const PAPER_OUT_BITS = 0x72;

type Link = PrinterCharacteristics & { mtu: number };

async function establishLink(manager: BleManager, deviceId: string): Promise<Link> {
  const connectedDevice = await manager.connectToDevice(deviceId, { requestMTU: MAX_CHUNK_BYTES + ATT_HEADER_BYTES });
  // iOS ignores requestMTU and negotiates after connecting, so `mtu` is read from the result of the discovery.
  const device = await connectedDevice.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return { ...selectCharacteristics(characteristics.flat()), mtu: device.mtu };
}

/** Also cancels a connection attempt. The library rejects when the device is already disconnected. */
async function closeLink(manager: BleManager, deviceId: string): Promise<void> {
  await awaitWithTimeout(manager.cancelDeviceConnection(deviceId), DISCONNECT_TIMEOUT_MS).catch(() => undefined);
}

async function writeChunk(characteristic: Characteristic, chunk: Uint8Array): Promise<void> {
  const base64 = btoa(String.fromCharCode(...chunk));
  if (characteristic.isWritableWithResponse) {
    await characteristic.writeWithResponse(base64);
  } else {
    await characteristic.writeWithoutResponse(base64);
    await waitForDelay(CHUNK_INTERVAL_MS);
  }
}

async function writeBytes({ write, mtu }: Link, bytes: Uint8Array): Promise<void> {
  const chunkLength = Math.min(mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES);
  try {
    for (let offset = 0; offset < bytes.length; offset += chunkLength) {
      await awaitWithTimeout(writeChunk(write, bytes.subarray(offset, offset + chunkLength)), WRITE_TIMEOUT_MS);
    }
  } catch (error) {
    throw toPrinterError(error);
  }
}

export async function openBleConnection(manager: BleManager, deviceId: string): Promise<PrinterConnection> {
  let link: Link;
  try {
    link = await awaitWithTimeout(establishLink(manager, deviceId), CONNECT_TIMEOUT_MS);
  } catch (error) {
    await closeLink(manager, deviceId);
    throw toPrinterError(error);
  }

  let resolveStatus: ((statusByte: number) => void) | undefined;
  const statusSubscription = link.status?.monitor((_error, characteristic) => {
    if (characteristic?.value) resolveStatus?.(atob(characteristic.value).charCodeAt(0));
  });

  async function isPaperOut(): Promise<boolean> {
    if (!statusSubscription) return false;
    const reply = new Promise<number>((resolve) => {
      resolveStatus = resolve;
    });
    await writeBytes(link, REQUEST_PAPER_STATUS);
    const statusByte = await awaitWithTimeout(reply, STATUS_TIMEOUT_MS).catch(() => 0);
    return (statusByte & PAPER_OUT_BITS) === PAPER_OUT_BITS;
  }

  async function closeConnection(): Promise<void> {
    statusSubscription?.remove();
    if (!link.write.isWritableWithResponse) await waitForDelay(FLUSH_DELAY_MS);
    await closeLink(manager, deviceId);
  }

  return { writeBytes: (bytes) => writeBytes(link, bytes), isPaperOut, disconnect: closeConnection };
}
