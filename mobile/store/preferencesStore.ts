import type { Locale } from '@chanjang/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PreferencesState = {
  /** Null follows the device's language. */
  localeOverride: Locale | null;
  setLocaleOverride: (localeOverride: Locale | null) => void;
};

/** Settings of this device. They outlive a session. `useIsAppReady` loads them. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      localeOverride: null,
      setLocaleOverride: (localeOverride) => set({ localeOverride }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
