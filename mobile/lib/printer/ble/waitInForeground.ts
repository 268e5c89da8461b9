import { AppState } from 'react-native';

/**
 * Resolves to true after delayMs, or to false as soon as the app is in the background. Timers stop there, so a plain
 * delay would stay pending and keep the printer connected, and unavailable to other phones.
 */
export async function waitInForeground(delayMs: number): Promise<boolean> {
  if (AppState.currentState === 'background') return false;

  return new Promise((resolve) => {
    const timer = setTimeout(() => settlePromise(true), delayMs);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') settlePromise(false);
    });

    function settlePromise(isInForeground: boolean): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(isInForeground);
    }
  });
}
