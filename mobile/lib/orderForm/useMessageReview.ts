import {
  addDishAliases,
  formatPhone,
  LIMITS,
  parseOrderMessage,
  type Customer,
  type MenuItem,
  type OrderIssue,
  type ParsedLine,
  type ParsedOrder,
} from '@chanjang/core';
import { useMemo, useState } from 'react';

import { useDishAliases } from '@/lib/dish/hooks';

import { convertParsedOrderToInput, EMPTY_INPUT, type CustomerChoice, type OrderInput } from './orderInput';
import { findCustomerByPhone } from './resolveOrderForm';

export type MessageReview = {
  /** Null without a message. */
  parsedOrder: ParsedOrder | null;
  /** The fields that the message states. */
  input: OrderInput;
  openIssues: OrderIssue[];
  /** Closes `issues`, and adds the chosen `line`, if any, to `input`. */
  resolveIssues: (issues: OrderIssue[], line: ParsedLine | null) => void;
};

/** An answer holds only for the text and the issues that it was given for. */
type Answer = { text: string; issueKeys: string[]; line: ParsedLine | null };

function getIssueKey(issue: OrderIssue): string {
  return JSON.stringify(issue);
}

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
  const [answers, setAnswers] = useState<Answer[]>([]);
  const aliasesByDishId = useDishAliases();
  const parsedOrder = useMemo(() => {
    const { length } = text.trim();
    if (length === 0 || length > LIMITS.rawMessageLength) return null;
    return parseOrderMessage(text, addDishAliases(menuItems, aliasesByDishId));
  }, [text, menuItems, aliasesByDishId]);
  const currentAnswers = useMemo(() => {
    const issueKeys = new Set(parsedOrder?.issues.map(getIssueKey));
    return answers.filter((answer) => answer.text === text && answer.issueKeys.every((key) => issueKeys.has(key)));
  }, [answers, parsedOrder, text]);
  const input = useMemo(() => {
    if (!parsedOrder) return EMPTY_INPUT;
    const lines = [...parsedOrder.lines, ...currentAnswers.flatMap(({ line }) => line ?? [])];
    return convertMessageToInput({ ...parsedOrder, lines }, customers);
  }, [parsedOrder, currentAnswers, customers]);
  const closedKeys = new Set(currentAnswers.flatMap(({ issueKeys }) => issueKeys));

  return {
    parsedOrder,
    input,
    openIssues: parsedOrder?.issues.filter((issue) => !closedKeys.has(getIssueKey(issue))) ?? [],
    resolveIssues: (issues, line) =>
      setAnswers([...currentAnswers, { text, issueKeys: issues.map(getIssueKey), line }]),
  };
}
