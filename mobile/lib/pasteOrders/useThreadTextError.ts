import { formatNumber, LIMITS } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the reason why a text cannot be reviewed, or undefined when it can. */
export function useThreadTextError(): (text: string) => string | undefined {
  const { t } = useTranslation('pasteOrders');

  return (text) => {
    const maxLength = LIMITS.pastedThreadLength;
    if (text.length > maxLength) return t('error.tooLong', { max: formatNumber(maxLength) });
    return text.trim() === '' ? t('error.empty') : undefined;
  };
}
