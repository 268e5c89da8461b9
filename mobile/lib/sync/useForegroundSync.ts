import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSyncEngine } from './contexts';

// By default NetInfo requests a Google URL every minute on iOS. The app uses only the connection state.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Runs the sync engine while the app is in the foreground, and resumes it when the phone joins a network. */
export function useForegroundSync(): void {
  const syncEngine = useSyncEngine();

  useEffect(() => {
    function updateEngineForAppState(): void {
      if (AppState.currentState === 'background') syncEngine.pause();
      else syncEngine.resume();
    }

    updateEngineForAppState();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // iOS is 'inactive' on its way to the background and under a system sheet.
      if (appState !== 'inactive') updateEngineForAppState();
    });

    let previousType: string | undefined;
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
      if (isConnected === false) syncEngine.connectionStore.setState({ isOnline: false });
      else if (previousType !== undefined && type !== previousType) updateEngineForAppState();
      previousType = type;
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      syncEngine.pause();
    };
  }, [syncEngine]);
}
