jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-passkeys', () => ({ isSupported: () => false }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: async () => undefined };
  return { useAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});
jest.mock('expo-clipboard', () => {
  let content = '';
  return { getStringAsync: async () => content, setStringAsync: async (text) => void (content = text) };
});
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

// The test renderer has no native views, and the sheet warns about a scroll view without a node handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// There is no layout under jest. These sizes make a FlashList render about its first 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 60 }),
}));

// The native modules of Android's date and time dialogs, which the library looks up on import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ dismiss: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({ dismiss: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({
  dismiss: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({
  dismiss: jest.fn(),
}));

// Animated then finishes at once, so a toast causes no state update outside act().
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', { value: true });
