import { DomainError, idSchema, linkTokenSchema } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findLinkStore, type LinkStore } from './queries';

export const linkParamsSchema = z.object({ token: z.string() });

/** Returns the token in the path. A malformed token is an unknown link (404), not invalid input. */
export function readLinkToken(request: FastifyRequest): string {
  const result = linkTokenSchema.safeParse(linkParamsSchema.parse(request.params).token);
  if (!result.success) throw new DomainError('not_found');
  return result.data;
}

export const publicIdParamsSchema = z.object({ id: z.string() });

/** Returns the id in the path of a customer's page. A malformed id is an unknown page (404), not invalid input. */
export function readPublicId(request: FastifyRequest): string {
  const result = idSchema.safeParse(publicIdParamsSchema.parse(request.params).id);
  if (!result.success) throw new DomainError('not_found');
  return result.data;
}

/** Returns the store of the token in the path, for an error response. */
export async function findRequestedStore(request: FastifyRequest): Promise<LinkStore | undefined> {
  try {
    return await findLinkStore(request.server.dependencies.database, readLinkToken(request));
  } catch {
    // The error being reported may be a malformed token or an unavailable database.
    return undefined;
  }
}
