import * as Clipboard from 'expo-clipboard';

import type { Services } from '@/lib/services/types';
import { showToast } from '@/lib/toast/showToast';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { downloadFile } from './downloadFile';
import { pickBrowserFile } from './pickBrowserFile';

/** Stand-ins for the services that need a phone. */
export const browserServices: Partial<Services> = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  authenticator: {
    deviceName: 'Browser',
    isSupported: () => false,
    createCredential: async () => null,
    getCredential: async () => null,
  },
  shareText: async (text) => {
    await Clipboard.setStringAsync(text);
    showToast('Copied. A phone opens the share sheet here.', { tone: 'info' });
  },
  shareFile: downloadFile,
  pickFile: pickBrowserFile,
  pickPhoto: pickBrowserFile,
  deleteCachedFiles: async () => undefined,
  showConfirmation: async ({ title, message }) => window.confirm(message ? `${title}\n\n${message}` : title),
  DateTimePicker: BrowserDateTimePicker,
};
