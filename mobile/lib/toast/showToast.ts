import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { closeOpenSheets } from './openSheets';

type ToastTone = 'success' | 'info' | 'warning' | 'danger';

const DURATIONS_MS: Record<ToastTone, number> = { success: 2500, info: 4000, warning: 6000, danger: 6000 };

type ToastOptions = {
  tone?: ToastTone;
  detail?: string;
  /** Called after the open sheets have closed, since they would cover a screen that it opens. */
  onPress?: () => void;
};

/** Replaces the toast that is showing. It can be called outside React. */
export function showToast(message: string, { tone = 'success', detail, onPress }: ToastOptions = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    text2: detail,
    visibilityTime: DURATIONS_MS[tone],
    onPress: async () => {
      Toast.hide();
      if (onPress && (await closeOpenSheets())) onPress();
    },
  });
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
}
