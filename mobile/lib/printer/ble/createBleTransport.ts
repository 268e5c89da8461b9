import { ScanMode, type BleManager } from 'react-native-ble-plx';

import { systemClock, type CancelTimer } from '@/lib/clock/clock';

import type { DiscoveredDevice, PrinterTransport } from '@/lib/services/printerTransport';
import { assertPoweredOn, requestAndroidPermissions } from './bluetoothAccess';
import { isPrinterService } from './characteristics';
import { openBleConnection } from './openBleConnection';
import { toPrinterError } from './toPrinterError';

const SCAN_DURATION_MS = 10_000;

/** `createManager` is called on first use, because constructing a BleManager shows the permission prompt on iOS. */
export function createBleTransport(createManager: () => BleManager): PrinterTransport {
  let manager: BleManager | undefined;

  function getManager(): BleManager {
    manager ??= createManager();
    return manager;
  }

  async function requestAccess(): Promise<void> {
    try {
      await requestAndroidPermissions();
      await assertPoweredOn(getManager());
    } catch (error) {
      throw toPrinterError(error);
    }
  }

  async function scanDevices(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    let cancelTimer: CancelTimer | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        cancelTimer = systemClock.startTimer(resolve, SCAN_DURATION_MS);
        signal.addEventListener('abort', () => resolve());
        // There is no service filter, because many printers do not advertise their services.
        getManager()
          .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
            if (error) reject(error);
            const name = device?.localName || device?.name;
            if (!name) return;
            onDevice({
              deviceId: device.id,
              name,
              isLikelyPrinter: device.serviceUUIDs?.some(isPrinterService) ?? false,
            });
          })
          .catch(reject);
      });
    } catch (error) {
      throw toPrinterError(error, 'scanFailed');
    } finally {
      cancelTimer?.();
      manager?.stopDeviceScan().catch(() => undefined);
    }
  }

  return { requestAccess, scanDevices, connect: (deviceId) => openBleConnection(getManager(), deviceId) };
}
