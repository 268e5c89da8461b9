import { DomainError, linkTokenSchema, type Locale } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { negotiateLocale } from '../../plugins/locale';
import { findLinkLocale } from './queries';

export const linkParamsSchema = z.object({ token: z.string() });

/** Returns the token in the path. A malformed token is an unknown link (404), not invalid input. */
export function readLinkToken(request: FastifyRequest): string {
  const result = linkTokenSchema.safeParse(linkParamsSchema.parse(request.params).token);
  if (!result.success) throw new DomainError('not_found');
  return result.data;
}

/** Selects the locale of an error response by Accept-Language, then by the locale of the link's store. */
export async function negotiateLinkLocale(request: FastifyRequest): Promise<Locale> {
  try {
    const storeLocale = await findLinkLocale(request.server.dependencies.database, readLinkToken(request));
    return negotiateLocale(request, storeLocale ?? 'en');
  } catch {
    // The error being reported may be a malformed token or an unavailable database.
    return negotiateLocale(request, 'en');
  }
}
