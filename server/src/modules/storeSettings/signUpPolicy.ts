import { createRateLimitError, DomainError } from '@chanjang/core';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { createDistinctValueLimit } from '../../distinctValueLimit';
import { getSession } from '../../plugins/authentication';
import { getClientAddress } from '../../plugins/clientAddress';

const STORES_PER_ADDRESS_PER_DAY = 20;

function isStoreCreator(email: string, storeCreators: string[]): boolean {
  return storeCreators.some((entry) => (entry.startsWith('@') ? email.endsWith(entry) : email === entry));
}

/** Returns a hook that applies STORE_CREATORS and limits the new stores of each client IP address. */
export function createSignUpPolicy({ config, clock }: Dependencies): (request: FastifyRequest) => Promise<void> {
  // A user owns at most one store, so counting users leaves the repeats of a request uncounted.
  const recordCreator = createDistinctValueLimit(STORES_PER_ADDRESS_PER_DAY, millisecondsInDay);

  return async function assertSignUpAllowed(request) {
    const { user, member } = getSession(request);
    // For a member, createStore creates nothing: it returns the store of a repeated request or rejects.
    if (member) return;
    if (config.storeCreators && !isStoreCreator(user.email, config.storeCreators)) {
      throw new DomainError('sign_up_restricted');
    }
    const delayMs = recordCreator(getClientAddress(request), user.id, clock.now());
    if (delayMs > 0) throw createRateLimitError(delayMs);
  };
}
