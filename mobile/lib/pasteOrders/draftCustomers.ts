import {
  deriveSenderCustomerId,
  formatPhone,
  isValidPhone,
  LIMITS,
  normalizePhone,
  normalizeSingleLine,
  toComparisonKey,
  type Customer,
  type OrderDraft,
} from '@chanjang/core';

import type { CustomerChoice } from '@/lib/orderForm/orderInput';
import type { OrderFormContext, ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';

import { getSenderKey } from './pasteReview';

export type FindCustomer = OrderFormContext['findCustomer'];

type CustomerTracker = { findCustomer: FindCustomer; recordOrder: (form: ResolvedOrderForm) => void };

export function toCustomerName(sender: string): string {
  return normalizeSingleLine(sender.slice(0, LIMITS.nameLength));
}

/** Returns the customer that one message identifies by a match or a phone number. */
function identifyCustomer({ sender, senderMatch, parsedOrder }: OrderDraft): CustomerChoice | undefined {
  if (senderMatch.kind === 'match') return { kind: 'existing', id: senderMatch.customerId };
  if (senderMatch.kind === 'candidates') return { kind: 'none' };
  const senderPhone = normalizePhone(sender ?? '');
  const phone = isValidPhone(senderPhone) ? senderPhone : parsedOrder.phone;
  if (phone === null) return undefined;
  return { kind: 'new', name: toCustomerName(sender ?? formatPhone(phone)), phone: formatPhone(phone) };
}

/** A draft that identifies nobody follows its sender's first draft that does, or else makes the sender a new customer. */
export function createCustomerProposer(orderDrafts: OrderDraft[]): (draft: OrderDraft) => CustomerChoice {
  const choicesBySender = new Map<string, CustomerChoice | undefined>();
  for (const draft of orderDrafts) {
    const senderKey = getSenderKey(draft);
    choicesBySender.set(senderKey, choicesBySender.get(senderKey) ?? identifyCustomer(draft));
  }

  return (draft) => {
    const choice = identifyCustomer(draft) ?? choicesBySender.get(getSenderKey(draft));
    if (choice) return choice;
    return draft.sender === null ? { kind: 'none' } : { kind: 'new', name: toCustomerName(draft.sender), phone: '' };
  };
}

/** Every device derives the same id. The id of a customer who has since been removed is skipped. */
export function deriveNewCustomerId(
  menuId: string,
  { name, phone }: { name: string; phone: string },
  findCustomer: FindCustomer,
): string {
  const customerId = deriveSenderCustomerId(menuId, toComparisonKey(name), normalizePhone(phone));
  const isRemoved = (findCustomer(customerId)?.status ?? 'active') !== 'active';
  return isRemoved ? deriveNewCustomerId(menuId, { name: customerId, phone }, findCustomer) : customerId;
}

/** Finds customers as they will be after the recorded orders: created, with an address and with less prepaid. */
export function createCustomerTracker(findStoredCustomer: FindCustomer): CustomerTracker {
  const updatedCustomers = new Map<string | null, Customer>();

  return {
    findCustomer(customerId) {
      const customer = findStoredCustomer(customerId);
      return updatedCustomers.get(customer?.id ?? customerId) ?? customer;
    },
    recordOrder({ customer, preview }) {
      if (!customer) return;
      updatedCustomers.set(customer.id, {
        ...customer,
        address: customer.address ?? preview.address,
        prepaidBalance: customer.prepaidBalance - preview.prepaidApplied,
      });
    },
  };
}
