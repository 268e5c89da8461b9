import { LOCALES, type Locale } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';

/** Returns the supported locale that Accept-Language prefers, or defaultLocale when it prefers none. */
export function negotiateLocale(request: FastifyRequest, defaultLocale: Locale): Locale {
  const language = request.languages([defaultLocale, ...LOCALES]);
  return LOCALES.find((locale) => locale === language) ?? defaultLocale;
}
