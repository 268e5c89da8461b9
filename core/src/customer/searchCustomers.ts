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

/**
 * A customer matches if textPattern matches a name or alias, or if a phone number contains phoneDigits and namePattern
 * matches a name or alias. PostgreSQL accepts the source of both patterns.
 */
type CustomerSearch = { text: string; textPattern: RegExp; phoneDigits: string | null; namePattern: RegExp };

export function parseCustomerSearch(query: string): CustomerSearch {
  const text = normalizeSingleLine(query);
  const { name, phone } = splitCustomerQuery(text);
  return {
    text,
    textPattern: buildSearchPattern(text),
    phoneDigits: phone || null,
    namePattern: buildSearchPattern(name),
  };
}

function hasMatchingName({ name, aliases }: SearchableCustomer, pattern: RegExp): boolean {
  return pattern.test(name) || aliases.some((alias) => pattern.test(alias));
}

/** Returns the ways in which a customer can match `query`, best first. */
function buildMatchers(query: string): Matcher[] {
  const { text, textPattern, phoneDigits, namePattern } = parseCustomerSearch(query);
  const prefixPattern = new RegExp(`^${textPattern.source}`, textPattern.flags);
  const nameMatchers: Matcher[] = [
    (customer) => customer.name === text || customer.aliases.includes(text),
    (customer) => hasMatchingName(customer, prefixPattern),
    (customer) => hasMatchingName(customer, textPattern),
  ];

  if (phoneDigits === null) return nameMatchers;
  return [
    (customer) =>
      listPhones(customer).some((phone) => phone.endsWith(phoneDigits)) && hasMatchingName(customer, namePattern),
    ...nameMatchers,
    (customer) =>
      listPhones(customer).some((phone) => phone.includes(phoneDigits)) && hasMatchingName(customer, namePattern),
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
