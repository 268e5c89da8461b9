import { LIMITS } from '../validation/limits';
import { buildCustomer, deduplicateAliases } from './editCustomer';
import { listPhones, toPhoneFields } from './phone';
import type { Customer } from './schemas';

/** Keeps the fields of `target`, fills its blank ones from `source`, and adds the names and phones of `source`. */
export function combineCustomerProfiles(target: Customer, source: Customer): Customer {
  const notes = new Set([target.note, source.note].filter((note) => note !== null));
  return {
    ...target,
    aliases: deduplicateAliases([...target.aliases, source.name, ...source.aliases], target.name),
    ...toPhoneFields([target, source].flatMap(listPhones)),
    region: target.region ?? source.region,
    address: target.address ?? source.address,
    note: [...notes].join('\n').slice(0, LIMITS.memoLength) || null,
  };
}

/** Returns the record that remains of a merged customer: its id, and no personal data. */
export function toMergedRecord(customer: Customer, mergedIntoId: string): Customer {
  const emptyCustomer = buildCustomer({ id: customer.id, name: '' }, { id: customer.storeId, regions: [] });
  return { ...emptyCustomer, status: 'merged', mergedIntoId };
}
