import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/lib/toast/showToast';

import { useServices } from './ServicesProvider';

type TextActions = { copyText: (text: string) => Promise<void>; shareText: (text: string) => Promise<void> };

/** Returns the handlers of Copy and Share buttons. They report in a toast and never reject. */
export function useTextActions(): TextActions {
  const { t } = useTranslation(['share', 'common']);
  const services = useServices();

  async function copyText(text: string): Promise<void> {
    try {
      await Clipboard.setStringAsync(text);
      showToast(t('common:result.copied'));
    } catch {
      showToast(t('copyFailed'), { tone: 'danger' });
    }
  }

  async function shareText(text: string): Promise<void> {
    try {
      await services.shareText(text);
    } catch {
      showToast(t('shareFailed'), { tone: 'danger' });
    }
  }

  return { copyText, shareText };
}
