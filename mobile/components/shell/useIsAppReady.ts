import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/constants/typography';
import { usePreferencesStore } from '@/store/preferencesStore';

/** Loads what the first screen needs. After a failed step the app starts with that step's defaults. */
export function useIsAppReady(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadAsync(fontAssets), usePreferencesStore.persist.rehydrate()]).then(() =>
      setIsReady(true),
    );
  }, []);

  return isReady;
}
