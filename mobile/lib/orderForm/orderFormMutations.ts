import {
  buildCreateOrderMutation,
  buildUpdateCustomerMutation,
  buildUpdateOrderMutation,
  type DisplayedValue,
  type MutationInput,
} from '@chanjang/core';

import { toCreateOptions, toEditOptions, type ResolvedOrderForm } from './resolveOrderForm';

type SaveOptions = {
  now: string;
  /** By default, the current values of form.order. */
  displayedValues?: DisplayedValue[];
  overrideStock?: true;
};

function buildOrderMutations(
  form: ResolvedOrderForm,
  { now, displayedValues, overrideStock }: SaveOptions,
): MutationInput[] {
  if (!form.order) {
    const options = toCreateOptions(form, now);
    return [buildCreateOrderMutation({ ...options, request: { ...options.request, overrideStock } })];
  }
  const options = toEditOptions(form.order, form, now);
  if (Object.values(options.request).every((value) => value === undefined)) return [];
  const mutation = buildUpdateOrderMutation(form.order, { ...options, request: { ...options.request, overrideStock } });
  return [{ ...mutation, displayedValues: displayedValues ?? mutation.displayedValues }];
}

/** Returns no mutations for an edit that changes nothing. Throws a DomainError past a limit. */
export function buildSaveMutations(form: ResolvedOrderForm, options: SaveOptions): MutationInput[] {
  const orderMutations = buildOrderMutations(form, options);
  if (!form.customer || !form.isNewCustomer) return orderMutations;

  const { id, name, phone } = form.customer;
  const address = form.preview.fulfilment === 'delivery' ? form.preview.address : null;
  return [{ type: 'createCustomer', body: { id, name, phone, address } }, ...orderMutations];
}

/**
 * Saves an address that staff entered to an existing customer who has none. An address that came through a link is
 * never saved, because a matching address lets a link order spend the balance.
 */
export function buildAddressMutation({ findCustomer, order, preview }: ResolvedOrderForm): MutationInput | null {
  const customer = findCustomer(preview.customerId);
  if (customer?.status !== 'active' || customer.address !== null) return null;
  if (preview.source === 'link' || preview.fulfilment !== 'delivery' || preview.address === order?.address) return null;
  return buildUpdateCustomerMutation(customer, { address: preview.address });
}
