import type { Store } from '../store/schemas';
import { LIMITS } from '../validation/limits';
import { mergeDefined } from '../validation/mergeDefined';
import { toComparisonKey } from '../validation/normalizeText';
import { listPhones, toPhoneFields } from './phone';
import { findRegion } from './region';
import type { CreateCustomerRequest, Customer, UpdateCustomerRequest } from './schemas';

/** Removes repeated aliases and those equal to `name`. Past the limit, the oldest aliases are dropped. */
export function deduplicateAliases(aliases: string[], name: string): string[] {
  const aliasesByKey = new Map(aliases.map((alias) => [toComparisonKey(alias), alias]));
  aliasesByKey.delete(toComparisonKey(name));
  return [...aliasesByKey.values()].slice(-LIMITS.aliasesPerCustomer);
}

/** A new address outside every region keeps only a region that did not come from the old address. */
function getRegionAfterEdit(customer: Customer, address: string | null | undefined, regions: string[]): string | null {
  if (address === undefined || address === customer.address) return customer.region;
  const isFromAddress = customer.region === findRegion(customer.address, regions);
  return findRegion(address, regions) ?? (isFromAddress ? null : customer.region);
}

/** A changed address sets the region, unless the request has one. */
export function applyCustomerEdit(customer: Customer, request: UpdateCustomerRequest, regions: string[]): Customer {
  const { addedAlias, ...fields } = request;
  const region = getRegionAfterEdit(customer, request.address, regions);
  const editedCustomer = mergeDefined({ ...customer, region }, fields);
  const aliases = addedAlias ? [...editedCustomer.aliases, addedAlias] : editedCustomer.aliases;
  return {
    ...editedCustomer,
    ...toPhoneFields(listPhones(editedCustomer)),
    aliases: deduplicateAliases(aliases, editedCustomer.name),
  };
}

export function buildCustomer(
  request: CreateCustomerRequest & { id: string },
  store: Pick<Store, 'id' | 'regions'>,
): Customer {
  return {
    id: request.id,
    storeId: store.id,
    status: 'active',
    mergedIntoId: null,
    name: request.name,
    phone: request.phone ?? null,
    otherPhones: [],
    aliases: deduplicateAliases(request.aliases ?? [], request.name),
    region: request.region ?? findRegion(request.address ?? null, store.regions),
    address: request.address ?? null,
    note: request.note ?? null,
    prepaidBalance: 0,
    orderCount: 0,
    totalSpent: 0,
    lastOrderAt: null,
  };
}
