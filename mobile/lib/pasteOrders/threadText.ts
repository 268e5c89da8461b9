import { formatNumber, LIMITS } from '@chanjang/core';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

/** A clipboard that cannot be read counts as empty. */
export function readClipboard(): Promise<string> {
  return Clipboard.getStringAsync().catch(() => '');
}

/** Returns a function that gives the reason why a text cannot be reviewed, or undefined when it can. */
export function useThreadTextError(): (text: string) => string | undefined {
  const { t } = useTranslation('pasteOrders');

  return (text) => {
    const maxLength = LIMITS.pastedThreadLength;
    if (text.length > maxLength) return t('error.tooLong', { max: formatNumber(maxLength) });
    return text.trim() === '' ? t('error.empty') : undefined;
  };
}
