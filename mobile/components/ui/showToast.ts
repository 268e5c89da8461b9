import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { NoticeTone } from './Notice';

const DURATIONS_MS: Record<NoticeTone, number> = { success: 2500, info: 4000, warning: 6000, danger: 6000 };

type ToastOptions = { tone?: NoticeTone; detail?: string; onPress?: () => void };

/** Replaces the toast that is showing. It can be called outside React. */
export function showToast(message: string, { tone = 'success', detail, onPress }: ToastOptions = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    text2: detail,
    visibilityTime: DURATIONS_MS[tone],
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
}
