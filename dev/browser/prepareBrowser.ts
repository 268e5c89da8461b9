import { BackHandler, TextInput } from 'react-native';

/** Removes the differences between react-native-web and a phone that the app would run into. */
export function prepareBrowser(): void {
  // BottomSheetTextInput calls this method on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A browser has no back key, and react-native-web logs an error for each listener.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

  const style = document.createElement('style');
  style.textContent = `
    body { word-break: keep-all; }
    /* Unlike a phone, a browser scrolls hidden overflow to a focused input, which shifts an opening sheet. */
    div[style*='overflow: hidden'] { overflow: clip !important; }
    /* On a phone a covered screen keeps its layout. Without one, FlashList measures its rows as 0 high and stays blank. */
    div[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
    input, textarea { outline: none; }
    div:has(+ input[role='switch']) { background-color: white !important; }
  `;
  document.head.append(style);
}
