import { describeIssue, DomainError } from '@chanjang/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';

import { useLocale } from '@/lib/i18n/useLocale';
import { StorageError } from '@/lib/storage/keyValueStorage';

import { ApiError, describeErrorBody, NetworkError } from './errors';

/** Returns a function that describes any error to the user in the current language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('sync');
  const locale = useLocale();

  return useCallback(
    (error) => {
      if (error instanceof ApiError || error instanceof DomainError) return describeErrorBody(error, locale);
      if (error instanceof ZodError && error.issues[0]) return describeIssue(error.issues[0], locale);
      if (error instanceof NetworkError) return t('error.network');
      if (error instanceof StorageError) return t('error.storage');
      return t('error.unknown');
    },
    [locale, t],
  );
}
