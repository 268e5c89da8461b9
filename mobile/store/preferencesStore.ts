import type { Locale } from '@chanjang/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PreferencesState = {
  /** Null follows the device's language. */
  localeOverride: Locale | null;
  isOrderSoundEnabled: boolean;
  /** The store whose setup list the owner has hidden. */
  hiddenSetupStoreId: string | null;
  hideSetup: (storeId: string) => void;
  setLocaleOverride: (localeOverride: Locale | null) => void;
  setIsOrderSoundEnabled: (isOrderSoundEnabled: boolean) => void;
};

/** Settings of this device. They outlive a session. `useIsAppReady` loads them. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      localeOverride: null,
      isOrderSoundEnabled: true,
      hiddenSetupStoreId: null,
      hideSetup: (hiddenSetupStoreId) => set({ hiddenSetupStoreId }),
      setLocaleOverride: (localeOverride) => set({ localeOverride }),
      setIsOrderSoundEnabled: (isOrderSoundEnabled) => set({ isOrderSoundEnabled }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
