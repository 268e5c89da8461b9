import { listPhones, normalizePhone } from '../../customer/phone';
import type { Customer } from '../../customer/schemas';
import { toComparisonKey } from '../../validation/normalizeText';
import type { OrderDetails } from '../order/types';
import { appendToGroup } from '../text/appendToGroup';
import { PHONE } from '../vocabulary/details';

export type MatchableCustomer = Pick<
  Customer,
  'id' | 'status' | 'name' | 'phone' | 'otherPhones' | 'aliases' | 'prepaidBalance'
>;

export type SenderIndex = Record<'byName' | 'byPhone' | 'byPhoneSuffix', Map<string, MatchableCustomer[]>>;

export type SenderMatch =
  | { kind: 'match'; customerId: string }
  /** Staff must choose or confirm; there may be only one candidate. */
  | { kind: 'candidates'; customerIds: string[] }
  | { kind: 'none' };

/** Four digits on their own, unlike those of "1203호" or "107-1203". */
const PHONE_SUFFIX = /(?:^|[^\d-]|\D-)(\d{4})(?![\d호동년])/;
const UNIT_ADDRESS = /\d+동 ?\d+/;
const MAX_CANDIDATES = 20;

/** Ignores emoji, punctuation and the honorific 님, unless the name has nothing else. */
function toNameKey(name: string): string {
  const key = toComparisonKey(name.normalize('NFKC'));
  return key.replace(/[^가-힣a-z\d一-鿿]/g, '').replace(/님$/, '') || key;
}

export function buildSenderIndex(customers: MatchableCustomer[]): SenderIndex {
  const index: SenderIndex = { byName: new Map(), byPhone: new Map(), byPhoneSuffix: new Map() };
  for (const customer of customers) {
    if (customer.status !== 'active') continue;
    for (const name of [customer.name, ...customer.aliases]) appendToGroup(index.byName, toNameKey(name), customer);
    const phones = listPhones(customer);
    for (const phone of phones) appendToGroup(index.byPhone, phone, customer);
    for (const suffix of new Set(phones.map((phone) => phone.slice(-4)))) {
      appendToGroup(index.byPhoneSuffix, suffix, customer);
    }
  }
  return index;
}

/** Looks up each word of a nickname such as "도담맘/4172/중동". */
function findByNameParts(sender: string, index: SenderIndex): MatchableCustomer[] {
  const parts = sender.match(/[가-힣]{2,}|[a-z]{2,}(?: [a-z]+)*/gi) ?? [];
  return [...new Set(parts.flatMap((part) => index.byName.get(toNameKey(part)) ?? []))];
}

function toCandidates(customers: MatchableCustomer[]): SenderMatch {
  const customerIds = [...new Set(customers.map(({ id }) => id))].slice(0, MAX_CANDIDATES);
  return customerIds.length > 0 ? { kind: 'candidates', customerIds } : { kind: 'none' };
}

function toMatch(customers: MatchableCustomer[]): SenderMatch {
  const [customer] = customers;
  return customer && customers.length === 1 ? { kind: 'match', customerId: customer.id } : toCandidates(customers);
}

/** A match needs a whole name, a whole phone number, or a part of each, and nothing that contradicts it. */
export function matchSender(
  message: { sender: string | null },
  parsedOrder: Pick<OrderDetails, 'phone' | 'phoneSuffix'>,
  index: SenderIndex,
): SenderMatch {
  const sender = (message.sender ?? '').normalize('NFKC');
  const senderPhone = PHONE.exec(sender)?.[0];
  const phone = senderPhone ? normalizePhone(senderPhone) : parsedOrder.phone;
  const suffix = PHONE_SUFFIX.exec(sender.replace(UNIT_ADDRESS, ''))?.[1] ?? parsedOrder.phoneSuffix;
  const byDigits = (phone ? index.byPhone.get(phone) : index.byPhoneSuffix.get(suffix ?? '')) ?? [];
  const byWholeName = index.byName.get(toNameKey(sender));
  const byName = byWholeName ?? findByNameParts(sender, index);

  const byBoth = byDigits.filter((customer) => byName.includes(customer));
  if (byBoth.length > 0) return toMatch(byBoth);
  // "표미래 친구" is not 표미래, and a new customer can share four digits with a known one.
  if (!byWholeName) return phone && byName.length === 0 ? toMatch(byDigits) : toCandidates([...byName, ...byDigits]);
  // Digits inside a saved alias were confirmed together with it, so only the message's own digits can contradict it.
  const isContradicted =
    parsedOrder.phoneSuffix !== null && (byDigits.length > 0 || byName.some((customer) => customer.phone !== null));
  return isContradicted ? toCandidates([...byName, ...byDigits]) : toMatch(byName);
}
