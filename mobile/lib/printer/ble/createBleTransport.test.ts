import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, ConnectionPriority } from 'react-native-ble-plx';

import { createBleError, createFakeBleManager } from '@/test/createFakeBleManager';

import { createBleTransport } from './createBleTransport';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const UNACKNOWLEDGED_CHARACTERISTICS = [{ service: 'ff00', uuid: 'ff02', isWritableWithoutResponse: true }];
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

function moveToBackground() {
  AppState.currentState = 'background';
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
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

  it('requests high connection priority', async () => {
    const { transport, device } = createTransport();

    await transport.connect('printer');

    expect(device.requestConnectionPriority).toHaveBeenCalledWith(ConnectionPriority.High);
  });

  it.each(['requestMTU', 'requestConnectionPriority'])('prints although %s is rejected', async (methodName) => {
    const { transport, device, peripheral } = createTransport({ mtu: 103 });
    device[methodName].mockRejectedValue(createBleError(BleErrorCode.OperationStartFailed));

    await (await transport.connect('printer')).writeBytes(BYTES);

    expect([...Buffer.concat(peripheral.chunks)]).toEqual([...BYTES]);
  });
});

describe('wake lock', () => {
  it('is held while the printer is connected', async () => {
    await createTransport().transport.connect('printer');

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('printer');
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('is released on disconnect', async () => {
    await (await createTransport().transport.connect('printer')).disconnect();

    expect(deactivateKeepAwake).toHaveBeenCalledWith('printer');
  });

  it('is released when connecting fails', async () => {
    await getErrorCode(createTransport({ characteristics: [] }).transport.connect('speaker'));

    expect(deactivateKeepAwake).toHaveBeenCalledWith('printer');
  });
});

describe('in the background, where no timer fires', () => {
  it('stops timer-paced writes and releases the printer', async () => {
    const { transport, peripheral } = createTransport({ characteristics: UNACKNOWLEDGED_CHARACTERISTICS });
    const connection = await transport.connect('printer');
    const onError = jest.fn();
    connection.writeBytes(BYTES).finally(connection.disconnect).catch(onError);
    await jest.advanceTimersByTimeAsync(50);

    moveToBackground();
    await jest.advanceTimersByTimeAsync(0);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'interrupted' }));
    expect(peripheral.isConnected).toBe(false);
  });

  it('continues acknowledged writes after an unanswered status request', async () => {
    const { transport, peripheral } = createTransport();
    const connection = await transport.connect('printer');

    moveToBackground();
    void connection.isPaperOut().then(() => connection.writeBytes(BYTES));
    await jest.advanceTimersByTimeAsync(0);

    expect(Buffer.concat(peripheral.chunks)).toHaveLength(253);
  });
});

describe('paper status', () => {
  it.each([
    ['ff00', 'ff02', 'ff01'],
    ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', ...Array(2).fill('bef8d6c9-9c21-4c9e-b632-bd58c1009f9f')],
    ['abcd', 'abce', 'abcf'],
  ])('is read from service %s', async (service, writeUuid, statusUuid) => {
    const characteristics = [
      { service, uuid: writeUuid, isWritableWithResponse: true },
      { service, uuid: statusUuid, isNotifiable: true },
    ];
    const { transport, peripheral } = createTransport({ characteristics });
    peripheral.paperStatus = 0x72;

    expect(await (await transport.connect('printer')).isPaperOut()).toBe(true);
  });

  it.each([[[0xff]], [[0x72, 0x01]]])('ignores the notification %j, which is no status byte', async (bytes) => {
    const { transport, peripheral, emitValue } = createTransport();
    peripheral.paperStatus = 0x12;
    peripheral.beforeWrite = async () => emitValue(...bytes);

    expect(await (await transport.connect('printer')).isPaperOut()).toBe(false);
  });

  it('is requested only once from a printer that does not reply', async () => {
    const { transport, peripheral } = createTransport();
    const connection = await transport.connect('printer');

    await getErrorCode(connection.isPaperOut().then(connection.isPaperOut));

    expect(peripheral.chunks).toHaveLength(1);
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
    const { transport, peripheral } = createTransport({ characteristics: UNACKNOWLEDGED_CHARACTERISTICS });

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
