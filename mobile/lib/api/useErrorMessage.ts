import { useLocale } from '@/lib/i18n/useLocale';

import { formatError } from './formatError';

/** Returns formatError bound to the current locale. */
export function useErrorMessage(): (error: unknown) => string {
  const locale = useLocale();
  return (error) => formatError(error, locale);
}
