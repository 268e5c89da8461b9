import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';

import { createBleError, createFakeBleManager } from '@/test/createFakeBleManager';

import { createBleTransport } from './createBleTransport';

const BYTES = Uint8Array.from({ length: 250 }, (_, index) => index);

function createTransport(options?) {
  const fake = createFakeBleManager(options);
  return { ...fake, transport: createBleTransport(() => fake.manager) };
}

/** Runs every timer, then resolves to the code of the PrinterError, or to null when `promise` resolves. */
async function getErrorCode(promise) {
  const errorCode = promise.then(
    () => null,
    (error) => error.code,
  );
  await jest.runAllTimersAsync();
  return errorCode;
}

function mockAndroid(apiLevel, result) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) => Object.fromEntries(permissions.map((name) => [name, result])));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

afterEach(() => {
  jest.useRealTimers();
});

describe('access', () => {
  it('constructs no manager before its first use', () => {
    const createManager = jest.fn();

    createBleTransport(createManager);

    expect(createManager).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', null],
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'bluetoothUnsupported'],
    ['Resetting', 'notConnected'],
  ])('maps a lasting %s state to %s', async (state, expectedCode) => {
    expect(await getErrorCode(createTransport({ state }).transport.requestAccess())).toBe(expectedCode);
  });

  it('waits while the state is Unknown', async () => {
    const { transport, emitState } = createTransport({ state: 'Unknown' });
    setTimeout(() => emitState('PoweredOn'), 5000);

    expect(await getErrorCode(transport.requestAccess())).toBeNull();
  });

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expectedPermissions) => {
    const requestMultiple = mockAndroid(apiLevel, 'granted');

    await createTransport().transport.requestAccess();

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  });

  it.each(['denied', 'never_ask_again'])('reports the Android result %s', async (result) => {
    mockAndroid(31, result);

    expect(await getErrorCode(createTransport().transport.requestAccess())).toBe('permissionDenied');
  });
});

describe('scan', () => {
  it('reports only devices that have a name', async () => {
    const { transport, emitScanResult } = createTransport();
    const onDevice = jest.fn();
    const scan = transport.scanDevices(onDevice, new AbortController().signal);

    emitScanResult(null, { id: 'a', name: null, localName: null, serviceUUIDs: null });
    emitScanResult(null, {
      id: 'b',
      name: null,
      localName: 'PT-210',
      serviceUUIDs: ['000018f0-0000-1000-8000-00805f9b34fb'],
    });
    await getErrorCode(scan);

    expect(onDevice.mock.calls).toEqual([[{ deviceId: 'b', name: 'PT-210', isLikelyPrinter: true }]]);
  });

  it('stops when it is aborted', async () => {
    const { transport, manager } = createTransport();
    const controller = new AbortController();
    const scan = transport.scanDevices(jest.fn(), controller.signal);

    controller.abort();
    await scan;

    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('reports disabled location services', async () => {
    const { transport, emitScanResult } = createTransport();
    const scan = transport.scanDevices(jest.fn(), new AbortController().signal);

    emitScanResult(createBleError(BleErrorCode.LocationServicesDisabled), null);

    expect(await getErrorCode(scan)).toBe('locationOff');
  });
});

describe('connection', () => {
  it('cancels an attempt that hangs', async () => {
    const { transport, manager } = createTransport();
    manager.connectToDevice.mockReturnValue(new Promise(() => {}));

    expect(await getErrorCode(transport.connect('printer'))).toBe('notConnected');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('printer');
  });

  it('connects again after disconnecting', async () => {
    const { transport } = createTransport();
    await (await transport.connect('printer')).disconnect();

    expect(await getErrorCode(transport.connect('printer'))).toBeNull();
  });

  it.each([
    ['a known characteristic to an unknown one', { service: 'abcd', uuid: 'abce' }, { service: 'ff00', uuid: 'ff02' }],
    [
      'an unknown characteristic to a standard one',
      { service: '1800', uuid: '2a00' },
      { service: 'abcd', uuid: 'abce' },
    ],
  ])('prefers %s', async (_description, other, preferred) => {
    const { transport, characteristics } = createTransport({
      characteristics: [other, preferred].map((uuids) => ({ ...uuids, isWritableWithResponse: true })),
    });

    await (await transport.connect('printer')).writeBytes(Uint8Array.of(1));

    expect(characteristics[1].writeWithResponse).toHaveBeenCalledWith('AQ==');
  });

  it('releases a device that has no writable characteristic', async () => {
    const { transport, peripheral } = createTransport({ characteristics: [{ service: '180f', uuid: '2a19' }] });

    expect(await getErrorCode(transport.connect('speaker'))).toBe('notAPrinter');
    expect(peripheral.isConnected).toBe(false);
  });

  it.each([
    [0x72, true],
    [0x12, false],
    [null, false],
  ])('reads paper status %s as isPaperOut %s', async (paperStatus, expected) => {
    const { transport, peripheral } = createTransport();
    peripheral.paperStatus = paperStatus;

    const isPaperOut = (await transport.connect('printer')).isPaperOut();
    await jest.runAllTimersAsync();

    expect(await isPaperOut).toBe(expected);
  });
});

describe('write', () => {
  it.each([
    [23, 20],
    [512, 100],
  ])('sends every byte at MTU %i in chunks of %i', async (mtu, expectedLength) => {
    const { transport, peripheral } = createTransport({ mtu });

    await (await transport.connect('printer')).writeBytes(BYTES);

    expect(peripheral.chunks[0]).toHaveLength(expectedLength);
    expect([...Buffer.concat(peripheral.chunks)]).toEqual([...BYTES]);
  });

  it('spaces writes without a response 20 ms apart', async () => {
    const characteristics = [{ service: 'ff00', uuid: 'ff02', isWritableWithoutResponse: true }];
    const { transport, peripheral } = createTransport({ characteristics });

    void (await transport.connect('printer')).writeBytes(BYTES);
    await jest.advanceTimersByTimeAsync(50);

    expect(peripheral.chunks).toHaveLength(3);
  });

  it('fails when the printer disconnects partway', async () => {
    const { transport, peripheral } = createTransport();
    const connection = await transport.connect('printer');
    peripheral.beforeWrite = async () => {
      peripheral.isConnected = peripheral.chunks.length < 2;
    };

    expect(await getErrorCode(connection.writeBytes(BYTES).finally(connection.disconnect))).toBe('notConnected');
  });

  it('times out when a write hangs', async () => {
    const { transport, peripheral } = createTransport();
    peripheral.beforeWrite = () => new Promise(() => {});

    expect(await getErrorCode((await transport.connect('printer')).writeBytes(BYTES))).toBe('notConnected');
  });

  it('reports Bluetooth that is switched off partway', async () => {
    const { transport, peripheral } = createTransport();
    peripheral.beforeWrite = () => Promise.reject(createBleError(BleErrorCode.BluetoothPoweredOff));

    expect(await getErrorCode((await transport.connect('printer')).writeBytes(BYTES))).toBe('bluetoothOff');
  });
});
