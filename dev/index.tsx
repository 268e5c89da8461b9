import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/native/createNativeServices';
import type { Services } from '@/lib/services/types';

import { browserServices } from './browser/browserServices';
import { prepareBrowser } from './browser/prepareBrowser';
import { createFakePrinterTransport } from './fakePrinterTransport';
import { PrintedSlipsOverlay } from './printer/PrintedSlipsOverlay';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';
const isBrowser = Platform.OS === 'web';
const usesBluetoothPrinter = !isBrowser && process.env.EXPO_PUBLIC_PRINTER === 'bluetooth';

/** The development API runs on the computer that serves this bundle. */
function getApiHostname(): string {
  if (isBrowser) return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

const fakePrinterTransport = createFakePrinterTransport();
const services: Services = {
  ...createNativeServices(`http://${getApiHostname()}:${API_PORT}`),
  ...(isBrowser ? browserServices : {}),
  ...(usesBluetoothPrinter ? {} : { printerTransport: fakePrinterTransport }),
};

if (isBrowser) prepareBrowser();
registerRootComponent(() => (
  <>
    <App services={services} />
    <PrintedSlipsOverlay transport={fakePrinterTransport} />
  </>
));
