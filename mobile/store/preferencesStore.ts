import type { CreateOrderRequest, Locale, OrderSort } from '@chanjang/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PreferencesState = {
  /** Null follows the device's language. */
  localeOverride: Locale | null;
  isOrderSoundEnabled: boolean;
  orderSort: OrderSort;
  lastOrderSource: CreateOrderRequest['source'];
  /** The store whose setup list the owner has hidden. */
  hiddenSetupStoreId: string | null;
  hideSetup: (storeId: string) => void;
  setLocaleOverride: (localeOverride: Locale | null) => void;
  setIsOrderSoundEnabled: (isOrderSoundEnabled: boolean) => void;
  setOrderSort: (orderSort: OrderSort) => void;
  setLastOrderSource: (lastOrderSource: CreateOrderRequest['source']) => void;
};

/** Settings of this device. They outlive a session. `useIsAppReady` loads them. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      localeOverride: null,
      isOrderSoundEnabled: true,
      orderSort: 'newest',
      lastOrderSource: 'phone',
      hiddenSetupStoreId: null,
      hideSetup: (hiddenSetupStoreId) => set({ hiddenSetupStoreId }),
      setLocaleOverride: (localeOverride) => set({ localeOverride }),
      setIsOrderSoundEnabled: (isOrderSoundEnabled) => set({ isOrderSoundEnabled }),
      setOrderSort: (orderSort) => set({ orderSort }),
      setLastOrderSource: (lastOrderSource) => set({ lastOrderSource }),
    }),
    { name: 'preferences', version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
