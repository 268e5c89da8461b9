import pTimeout from 'p-timeout';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { State, type BleManager, type Subscription } from 'react-native-ble-plx';

import { PrinterError } from '../errors';

const ANDROID_12_API_LEVEL = 31;
/** On iOS the state is Unknown for as long as the permission prompt is open. */
const STATE_TIMEOUT_MS = 30_000;

/** iOS has no such request: it prompts when the BleManager is constructed. */
export async function requestAndroidPermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const permissions: Permission[] =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  if (permissions.some((permission) => results[permission] !== 'granted')) throw new PrinterError('permissionDenied');
}

function waitForStableState(manager: BleManager): Promise<State> {
  let subscription: Subscription | undefined;
  const stableState = new Promise<State>((resolve) => {
    subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) resolve(state);
    }, true);
  });
  return pTimeout(stableState, { milliseconds: STATE_TIMEOUT_MS }).finally(() => subscription?.remove());
}

export async function assertPoweredOn(manager: BleManager): Promise<void> {
  const state = await waitForStableState(manager);
  if (state === State.Unauthorized) throw new PrinterError('permissionDenied');
  if (state === State.PoweredOff) throw new PrinterError('bluetoothOff');
  if (state === State.Unsupported) throw new PrinterError('bluetoothUnsupported');
}
