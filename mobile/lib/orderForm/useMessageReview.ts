import {
  formatPhone,
  LIMITS,
  parseOrderMessage,
  type Customer,
  type MenuItem,
  type OrderIssue,
  type ParsedOrder,
} from '@chanjang/core';
import { useMemo, useState } from 'react';

import { convertParsedOrderToInput, EMPTY_INPUT, type CustomerChoice, type OrderInput } from './orderInput';
import { findCustomerByPhone } from './resolveOrderForm';

export type MessageReview = {
  /** Null without a message. */
  parsedOrder: ParsedOrder | null;
  /** The fields that the message states. */
  input: OrderInput;
  openIssues: OrderIssue[];
  closeIssue: (issue: OrderIssue) => void;
};

function chooseCustomerByPhone(customers: Customer[], phone: string): CustomerChoice {
  const customer = findCustomerByPhone(customers, phone);
  return customer ? { kind: 'existing', id: customer.id } : { kind: 'new', name: '', phone: formatPhone(phone) };
}

function convertMessageToInput(parsedOrder: ParsedOrder, customers: Customer[]): OrderInput {
  const { kind, phone } = parsedOrder;
  const customer = phone === null ? undefined : chooseCustomerByPhone(customers, phone);
  // A change only identifies its sender, so that the form can link to the sender's order.
  if (kind === 'change') return customer?.kind === 'existing' ? { ...EMPTY_INPUT, customer } : EMPTY_INPUT;
  return { ...convertParsedOrderToInput(parsedOrder), customer };
}

/** Parses `text` and tracks which of its issues the user has reviewed. Text past the length limit is not parsed. */
export function useMessageReview(text: string, menuItems: MenuItem[], customers: Customer[]): MessageReview {
  const [closedIssueKeys, setClosedIssueKeys] = useState<string[]>([]);
  const parsedOrder = useMemo(() => {
    const { length } = text.trim();
    return length === 0 || length > LIMITS.rawMessageLength ? null : parseOrderMessage(text, menuItems);
  }, [text, menuItems]);
  const input = useMemo(
    () => (parsedOrder ? convertMessageToInput(parsedOrder, customers) : EMPTY_INPUT),
    [parsedOrder, customers],
  );
  const getIssueKey = ({ reason, start, end }: OrderIssue): string => `${reason}:${start}:${text.slice(start, end)}`;

  return {
    parsedOrder,
    input,
    openIssues: parsedOrder?.issues.filter((issue) => !closedIssueKeys.includes(getIssueKey(issue))) ?? [],
    closeIssue: (issue) => setClosedIssueKeys((keys) => [...keys, getIssueKey(issue)]),
  };
}
