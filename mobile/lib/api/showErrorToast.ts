import { showToast } from '@/components/ui/showToast';
import { getLocale } from '@/lib/i18n/i18n';

import { formatError } from './formatError';

export function showErrorToast(error: unknown): void {
  showToast(formatError(error, getLocale()), { tone: 'danger' });
}
