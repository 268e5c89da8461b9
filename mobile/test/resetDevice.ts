import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { getLocales } from 'expo-localization';

import { serverClock } from '@/lib/clock/serverClock';
import { usePreferencesStore } from '@/store/preferencesStore';

// React records a stack trace for each element, which is slow at jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The garbage collection timer of an unused query must not keep a jest worker running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en' }]);
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  serverClock.store.setState(serverClock.store.getInitialState());
  await AsyncStorage.clear();
  await Clipboard.setStringAsync('');
});
