import { z } from 'zod';
import { isVoidableEntry, type EntryWithBonus } from '../../customer/prepaidEntry';
import { DomainError } from '../../error/domainError';
import type { VoidQuery } from '../../order/requests';
import { addToBalance, requireCustomer } from '../customerRules';
import type { MutationDefinition } from '../mutationDefinition';
import { authorizeVoid, getVoidRoute } from '../voidRules';

/** Ledgers are not replicated, so a device passes the `entry` that it displayed, and the server the stored one. */
type Request = VoidQuery & { entry: EntryWithBonus; body?: undefined };

export const voidPrepaidEntry: MutationDefinition<Request> = {
  bodySchema: z.undefined(),
  getRoute: ({ entry, at }) => getVoidRoute(`/customers/${entry.customerId}/prepaid-entries/${entry.id}`, { at }),
  listCreatedIds: () => [],
  listReferencedIds: ({ entry }) => [entry.customerId, entry.id],

  applyMutation(request, context) {
    const { entry } = request;
    if (!isVoidableEntry(entry)) throw new DomainError('entry_not_voidable');
    if (entry.voidedAt !== null) return {};

    authorizeVoid({ by: entry.createdBy, at: entry.createdAt }, request, context);
    const customer = requireCustomer(context.entities, entry.customerId);
    return { customers: [addToBalance(customer, -(entry.amount + entry.bonus))] };
  },
};
