import { BleError, BleErrorCode, fullUUID } from 'react-native-ble-plx';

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
  mtu = 23,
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
    if (chunk.length > mtu - 3) throw createBleError(BleErrorCode.CharacteristicWriteFailed);
    peripheral.chunks.push(chunk);
    if (chunk.toString('hex') !== '100404' || peripheral.paperStatus === null) return;
    for (const monitor of monitors) monitor(null, { value: Buffer.of(peripheral.paperStatus).toString('base64') });
  }

  function addListener(listeners, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  const refuseWrite = () => Promise.reject(createBleError(BleErrorCode.CharacteristicWriteFailed));
  const fakeCharacteristics = characteristics.map(({ service, uuid, ...properties }) => ({
    ...properties,
    serviceUUID: fullUUID(service),
    uuid: fullUUID(uuid),
    writeWithResponse: jest.fn(properties.isWritableWithResponse ? writeValue : refuseWrite),
    writeWithoutResponse: jest.fn(properties.isWritableWithoutResponse ? writeValue : refuseWrite),
    monitor: (listener) => addListener(monitors, listener),
  }));

  const device = {
    mtu,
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
    connectToDevice: jest.fn(async () => {
      if (peripheral.isConnected) throw createBleError(BleErrorCode.DeviceAlreadyConnected);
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
    peripheral,
    characteristics: fakeCharacteristics,
    emitState: (nextState) => stateListeners.forEach((listener) => listener(nextState)),
    emitScanResult: (error, scannedDevice) => manager.startDeviceScan.mock.lastCall[2](error, scannedDevice),
  };
}
