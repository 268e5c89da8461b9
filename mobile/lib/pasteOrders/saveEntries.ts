import { toComparisonKey, type MutationInput, type OrderDraft } from '@chanjang/core';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { createTemporaryNumber } from '@/lib/id/generateIds';
import { buildAddressMutation, buildSaveMutations } from '@/lib/orderForm/orderFormMutations';
import { resolveOrderForm, type ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { MutationResult } from '@/lib/sync/types';

import { createCustomerTracker, toCustomerName, type FindCustomer } from './draftCustomers';
import { getSenderKey, type PasteReview } from './pasteReview';
import type { OrderEntry } from './reviewEntries';

export type DraftRejection = { draft: OrderDraft; error: unknown };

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

/** A new customer keeps the address with which they sign a pickup order. */
function buildSignatureMutation(
  { parsedOrder: { address } }: OrderDraft,
  form: ResolvedOrderForm,
): MutationInput | null {
  if (!form.customer || !form.isNewCustomer || form.preview.fulfilment !== 'pickup' || address === null) return null;
  return { type: 'updateCustomer', customerId: form.customer.id, body: { address } };
}

/**
 * Enqueues one array for each order, and waits for its result before the next: an order that waited behind the others
 * would count as saved offline, and the server would accept it without stock.
 */
export async function saveEntries(entries: OrderEntry[], options: SaveEntriesOptions): Promise<DraftRejection[]> {
  const { findCustomer, recordOrder } = createCustomerTracker(options.findCustomer);

  async function saveEntry({ draft, input, form: reviewedForm, isStockOverridden }: OrderEntry): Promise<void> {
    const now = getCurrentTime().toISOString();
    const ids = { ...reviewedForm.ids, temporaryNumber: createTemporaryNumber() };
    // The form is resolved again because a rejected order has spent no prepaid.
    const form = resolveOrderForm(input, { ...reviewedForm, ids, findCustomer }, now);
    const isSenderConfirmed = getSenderKey(draft) in options.customerChoices;
    const mutations = [
      ...buildSaveMutations(form, { now, overrideStock: isStockOverridden || undefined }),
      buildAddressMutation(form) ?? buildSignatureMutation(draft, form),
      isSenderConfirmed ? buildAliasMutation(draft, form) : null,
    ];
    const result = await options.enqueueMutation(mutations.filter((mutation) => mutation !== null));
    if (result.status === 'rejected') throw result.error;
    recordOrder(form);
  }

  const rejections: DraftRejection[] = [];
  for (const [index, entry] of entries.entries()) {
    options.onProgress(index);
    await saveEntry(entry).catch((error: unknown) => rejections.push({ draft: entry.draft, error }));
  }
  return rejections;
}
