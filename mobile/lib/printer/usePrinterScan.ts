import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/lib/services/ServicesProvider';

import { getPrinterErrorCode, type PrinterErrorCode } from './errors';
import { usePrintService } from './hooks';
import type { DiscoveredDevice } from '@/lib/services/printerTransport';

type PrinterScan = {
  status: 'idle' | 'scanning' | 'finished';
  /** Likely printers first, otherwise in order of discovery. */
  devices: DiscoveredDevice[];
  pairingDeviceId: string | null;
  errorCode: PrinterErrorCode | null;
  startScan: () => Promise<void>;
  pairDevice: (device: DiscoveredDevice) => Promise<void>;
};

function addDevice(devices: DiscoveredDevice[], device: DiscoveredDevice): DiscoveredDevice[] {
  if (devices.some(({ deviceId }) => deviceId === device.deviceId)) return devices;
  return device.isLikelyPrinter ? [device, ...devices] : [...devices, device];
}

export function usePrinterScan(onPaired: () => void): PrinterScan {
  const { printerTransport } = useServices();
  const { pairPrinter } = usePrintService().device;
  const [status, setStatus] = useState<PrinterScan['status']>('idle');
  const [devices, setDevices] = useState<DiscoveredDevice[]>([]);
  const [pairingDeviceId, setPairingDeviceId] = useState<string | null>(null);
  const [errorCode, setErrorCode] = useState<PrinterErrorCode | null>(null);
  const scanControllerRef = useRef<AbortController>(null);

  useEffect(() => () => scanControllerRef.current?.abort(), []);

  async function startScan(): Promise<void> {
    const controller = new AbortController();
    scanControllerRef.current = controller;
    setStatus('scanning');
    setDevices([]);
    setErrorCode(null);
    try {
      await printerTransport.requestAccess();
      await printerTransport.scanDevices((device) => setDevices((list) => addDevice(list, device)), controller.signal);
    } catch (error) {
      setErrorCode(getPrinterErrorCode(error));
    }
    setStatus('finished');
  }

  async function pairDevice(device: DiscoveredDevice): Promise<void> {
    scanControllerRef.current?.abort();
    setPairingDeviceId(device.deviceId);
    setErrorCode(null);
    try {
      await pairPrinter(device);
      onPaired();
    } catch (error) {
      setErrorCode(getPrinterErrorCode(error));
    }
    setPairingDeviceId(null);
  }

  return { status, devices, pairingDeviceId, errorCode, startScan, pairDevice };
}
