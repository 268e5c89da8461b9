import { getLocale } from '@/lib/i18n/i18n';
import { showToast } from '@/lib/toast/showToast';

import { formatError } from './formatError';

export function showErrorToast(error: unknown): void {
  showToast(formatError(error, getLocale()), { tone: 'danger' });
}
