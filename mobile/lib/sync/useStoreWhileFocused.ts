import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

function skipSubscription(): () => void {
  return () => undefined;
}

/** Like zustand's useStore, except that a change does not re-render a screen until that screen has the focus. */
export function useStoreWhileFocused<State, Value>(store: StoreApi<State>, selector: (state: State) => Value): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, () => selector(store.getState()));
}
