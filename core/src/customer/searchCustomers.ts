import { buildSearchPattern } from '../search/searchPattern';
import { normalizeSingleLine } from '../validation/normalizeText';
import { listPhones, normalizePhone } from './phone';
import type { Customer } from './schemas';

type SearchableCustomer = Pick<Customer, 'name' | 'aliases' | 'phone' | 'otherPhones' | 'lastOrderAt'>;
type Matcher = (customer: SearchableCustomer) => boolean;

/** Splits "김민지 010-1234" into its name and its phone digits. Either can be empty. */
export function splitCustomerQuery(query: string): { name: string; phone: string } {
  const words = normalizeSingleLine(query).split(' ');
  const isPhonePart = (word: string): boolean => /^\+?\d*$/.test(normalizePhone(word));
  return {
    name: words.filter((word) => !isPhonePart(word)).join(' '),
    phone: normalizePhone(words.filter(isPhonePart).join('')),
  };
}

function hasMatchingName({ name, aliases }: SearchableCustomer, pattern: RegExp): boolean {
  return pattern.test(name) || aliases.some((alias) => pattern.test(alias));
}

/** Returns the ways in which a customer can match `query`, best first. */
function buildMatchers(query: string): Matcher[] {
  const text = normalizeSingleLine(query);
  const pattern = buildSearchPattern(text);
  const prefixPattern = new RegExp(`^${pattern.source}`, pattern.flags);
  const nameMatchers: Matcher[] = [
    (customer) => customer.name === text || customer.aliases.includes(text),
    (customer) => hasMatchingName(customer, prefixPattern),
    (customer) => hasMatchingName(customer, pattern),
  ];

  const { name, phone } = splitCustomerQuery(text);
  if (phone === '') return nameMatchers;
  const namePattern = buildSearchPattern(name);
  return [
    (customer) =>
      listPhones(customer).some((digits) => digits.endsWith(phone)) && hasMatchingName(customer, namePattern),
    ...nameMatchers,
    (customer) =>
      listPhones(customer).some((digits) => digits.includes(phone)) && hasMatchingName(customer, namePattern),
  ];
}

function compareByRecency(left: SearchableCustomer, right: SearchableCustomer): number {
  if (left.lastOrderAt === right.lastOrderAt) return 0;
  return (left.lastOrderAt ?? '') > (right.lastOrderAt ?? '') ? -1 : 1;
}

/**
 * Searches names, aliases and phone numbers. The best matches come first, and among equal matches the customer who
 * ordered most recently. An empty query returns every customer.
 */
export function searchCustomers<Entry extends SearchableCustomer>(customers: readonly Entry[], query: string): Entry[] {
  const groups = buildMatchers(query).map((isMatch) => ({ isMatch, matches: [] as Entry[] }));
  for (const customer of customers) groups.find(({ isMatch }) => isMatch(customer))?.matches.push(customer);
  return groups.flatMap(({ matches }) => matches.sort(compareByRecency));
}
