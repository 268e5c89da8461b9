import { describeIssue, DomainError, type Locale } from '@chanjang/core';
import { ZodError } from 'zod';

import { i18n } from '@/lib/i18n/i18n';
import { StorageError } from '@/lib/storage/keyValueStorage';

import { ApiError, describeErrorBody, NetworkError } from './errors';

/** Returns the user's message for any thrown value. */
export function formatError(error: unknown, locale: Locale): string {
  const t = i18n.getFixedT(locale, 'sync');
  if (error instanceof ApiError || error instanceof DomainError) return describeErrorBody(error, locale);
  if (error instanceof ZodError && error.issues[0]) return describeIssue(error.issues[0], locale);
  if (error instanceof NetworkError) return t('error.network');
  if (error instanceof StorageError) return t('error.storage');
  return t('error.unknown');
}
