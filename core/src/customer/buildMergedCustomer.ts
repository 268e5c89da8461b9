import type { Locale } from '../locale/locale';
import { toComparisonKey } from '../validation/normalizeText';
import { appendToNote, formatOtherAddress } from './customerNote';
import { combineCustomerProfiles } from './mergeCustomers';
import type { Customer } from './schemas';

/** Returns `target` after a merge. An address of `source` that differs goes into the note. */
export function buildMergedCustomer(target: Customer, source: Customer, locale: Locale): Customer {
  const profile = combineCustomerProfiles(target, source);
  const { address } = source;
  const hasOtherAddress = address !== null && toComparisonKey(address) !== toComparisonKey(profile.address ?? '');

  return {
    ...profile,
    note: appendToNote(target.note, [source.note, hasOtherAddress ? formatOtherAddress(address, locale) : null]),
    prepaidBalance: target.prepaidBalance + source.prepaidBalance,
    orderCount: target.orderCount + source.orderCount,
    totalSpent: target.totalSpent + source.totalSpent,
    lastOrderAt: (source.lastOrderAt ?? '') > (target.lastOrderAt ?? '') ? source.lastOrderAt : target.lastOrderAt,
  };
}
