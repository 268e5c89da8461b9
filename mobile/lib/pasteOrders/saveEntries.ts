import { toComparisonKey, type MutationInput, type OrderDraft } from '@chanjang/core';

import { createTemporaryNumber } from '@/lib/id/generateIds';
import { buildAddressMutation, buildSaveMutations } from '@/lib/orderForm/orderFormMutations';
import { resolveOrderForm, type ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { MutationResult } from '@/lib/sync/types';

import { createCustomerTracker, toCustomerName, type FindCustomer } from './draftCustomers';
import { getSenderKey, type PasteReview } from './pasteReview';
import type { OrderEntry } from './reviewEntries';

export type DraftRefusal = { draft: OrderDraft; error: unknown };

type SaveEntriesOptions = Pick<PasteReview, 'customerChoices'> & {
  findCustomer: FindCustomer;
  enqueueMutation: (inputs: MutationInput[]) => Promise<MutationResult>;
  onProgress: (doneCount: number) => void;
};

function buildAliasMutation({ sender }: OrderDraft, { customer }: ResolvedOrderForm): MutationInput | null {
  if (sender === null || !customer) return null;
  const addedAlias = toCustomerName(sender);
  const isKnown = [customer.name, ...customer.aliases].map(toComparisonKey).includes(toComparisonKey(addedAlias));
  return isKnown ? null : { type: 'updateCustomer', customerId: customer.id, body: { addedAlias } };
}

/**
 * Enqueues one array for each order, and waits for its result before the next: an order that waited behind the others
 * would count as saved offline, and the server would accept it without stock.
 */
export async function saveEntries(entries: OrderEntry[], options: SaveEntriesOptions): Promise<DraftRefusal[]> {
  const { findCustomer, recordOrder } = createCustomerTracker(options.findCustomer);

  async function saveEntry({ draft, input, form: reviewedForm, isStockOverridden }: OrderEntry): Promise<void> {
    const now = new Date().toISOString();
    const ids = { ...reviewedForm.ids, temporaryNumber: createTemporaryNumber() };
    // The form is resolved again because a refused order has spent no prepaid.
    const form = resolveOrderForm(input, { ...reviewedForm, ids, findCustomer }, now);
    const isSenderConfirmed = getSenderKey(draft) in options.customerChoices;
    const mutations = [
      ...buildSaveMutations(form, { now, overrideStock: isStockOverridden || undefined }),
      buildAddressMutation(form),
      isSenderConfirmed ? buildAliasMutation(draft, form) : null,
    ];
    const result = await options.enqueueMutation(mutations.filter((mutation) => mutation !== null));
    if (result.status === 'rejected') throw result.error;
    recordOrder(form);
  }

  const refusals: DraftRefusal[] = [];
  for (const [index, entry] of entries.entries()) {
    options.onProgress(index);
    await saveEntry(entry).catch((error: unknown) => refusals.push({ draft: entry.draft, error }));
  }
  return refusals;
}
