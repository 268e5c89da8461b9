export type DiscoveredDevice = {
  deviceId: string;
  name: string;
  /** It advertises a known printer service. Many printers advertise none. */
  isLikelyPrinter: boolean;
};

export type PrinterConnection = {
  writeBytes: (bytes: Uint8Array) => Promise<void>;
  /** Resolves to false when the printer does not report its paper status. */
  isPaperOut: () => Promise<boolean>;
  /** Never rejects. */
  disconnect: () => Promise<void>;
};

/** Every failure is a PrinterError. Call `requestAccess` before the other functions. */
export type PrinterTransport = {
  /** Asks for the Bluetooth permission if needed, and resolves once the adapter is switched on. */
  requestAccess: () => Promise<void>;
  /** Resolves when the scan has timed out or `signal` is aborted. A device can be reported more than once. */
  scanDevices: (onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal) => Promise<void>;
  connect: (deviceId: string) => Promise<PrinterConnection>;
};
