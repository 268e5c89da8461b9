import * as Clipboard from 'expo-clipboard';

/** Resolves to '' when the clipboard cannot be read. */
export function readClipboard(): Promise<string> {
  return Clipboard.getStringAsync().catch(() => '');
}
