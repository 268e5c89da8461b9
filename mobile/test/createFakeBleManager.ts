import { BleError, BleErrorCode, fullUUID } from 'react-native-ble-plx';

const DEFAULT_MTU = 23;
const PRINTER_CHARACTERISTICS = [
  { service: '18f0', uuid: '2af0', isNotifiable: true },
  { service: '18f0', uuid: '2af1', isWritableWithResponse: true },
];

export function createBleError(errorCode: BleErrorCode) {
  return new BleError({ errorCode }, {});
}

/**
 * Returns the part of a BleManager that the transport uses, with one peripheral. As in the library, values are base64,
 * UUIDs are full and lower case, services need a discovery on each connection, and a failure is a BleError.
 */
export function createFakeBleManager({
  state = 'PoweredOn',
  mtu = DEFAULT_MTU,
  characteristics = PRINTER_CHARACTERISTICS,
} = {}) {
  const peripheral = {
    isConnected: false,
    chunks: [] as Buffer[],
    /** The reply to DLE EOT 4, or null for no reply. */
    paperStatus: null,
    /** Awaited before each write. */
    beforeWrite: async () => {},
  };
  const stateListeners = new Set<(state) => void>();
  const monitors = new Set<(error, characteristic) => void>();
  let isDiscovered = false;

  async function writeValue(base64) {
    await peripheral.beforeWrite();
    const chunk = Buffer.from(base64, 'base64');
    if (!peripheral.isConnected) throw createBleError(BleErrorCode.DeviceDisconnected);
    if (chunk.length > device.mtu - 3) throw createBleError(BleErrorCode.CharacteristicWriteFailed);
    peripheral.chunks.push(chunk);
    if (chunk.toString('hex') === '100404' && peripheral.paperStatus !== null) emitValue(peripheral.paperStatus);
  }

  function emitValue(...bytes) {
    for (const monitor of monitors) monitor(null, { value: Buffer.from(bytes).toString('base64') });
  }

  function addListener(listeners, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  const rejectWrite = () => Promise.reject(createBleError(BleErrorCode.CharacteristicWriteFailed));
  const fakeCharacteristics = characteristics.map(({ service, uuid, ...properties }) => ({
    ...properties,
    serviceUUID: fullUUID(service),
    uuid: fullUUID(uuid),
    writeWithResponse: jest.fn(properties.isWritableWithResponse ? writeValue : rejectWrite),
    writeWithoutResponse: jest.fn(properties.isWritableWithoutResponse ? writeValue : rejectWrite),
    monitor: (listener) => addListener(monitors, listener),
  }));

  const device = {
    mtu: DEFAULT_MTU,
    requestMTU: jest.fn(async () => Object.assign(device, { mtu })),
    requestConnectionPriority: jest.fn(async () => device),
    async discoverAllServicesAndCharacteristics() {
      isDiscovered = true;
      return device;
    },
    async services() {
      if (!isDiscovered) throw createBleError(BleErrorCode.ServicesNotDiscovered);
      return [...new Set(fakeCharacteristics.map(({ serviceUUID }) => serviceUUID))].map((uuid) => ({
        uuid,
        characteristics: async () => fakeCharacteristics.filter(({ serviceUUID }) => serviceUUID === uuid),
      }));
    },
  };

  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) void Promise.resolve(state).then(listener);
      return addListener(stateListeners, listener);
    },
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    stopDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn(async (_deviceId, options) => {
      if (peripheral.isConnected) throw createBleError(BleErrorCode.DeviceAlreadyConnected);
      if (options?.requestMTU) await device.requestMTU();
      peripheral.isConnected = true;
      isDiscovered = false;
      return device;
    }),
    cancelDeviceConnection: jest.fn(async () => {
      if (!peripheral.isConnected) throw createBleError(BleErrorCode.DeviceNotConnected);
      peripheral.isConnected = false;
      return device;
    }),
  };

  return {
    manager,
    device,
    peripheral,
    characteristics: fakeCharacteristics,
    emitValue,
    emitState: (nextState) => stateListeners.forEach((listener) => listener(nextState)),
    emitScanResult: (error, scannedDevice) => manager.startDeviceScan.mock.lastCall[2](error, scannedDevice),
  };
}
