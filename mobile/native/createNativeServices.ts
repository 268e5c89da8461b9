import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { Platform, Share } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import * as Passkeys from 'react-native-passkeys';

import { createAuthenticator } from '@/lib/services/createAuthenticator';
import { createBleTransport } from '@/lib/printer/ble/createBleTransport';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { deleteCachedFiles } from './deleteCachedFiles';
import { IosDateTimePicker } from './IosDateTimePicker';
import { pickFile } from './pickFile';
import { pickPhoto } from './pickPhoto';
import { shareFile } from './shareFile';
import { showConfirmation } from './showConfirmation';
import type { Services } from '@/lib/services/types';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    authenticator: createAuthenticator(Passkeys),
    printerTransport: createBleTransport(() => new BleManager()),
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareFile,
    pickFile,
    pickPhoto,
    deleteCachedFiles,
    showConfirmation,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
