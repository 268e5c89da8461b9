import type { Span } from '../text/patterns';
import type { DishToken, OrderIssue, OrderIssueReason, ParsedLine, QuantityToken, Token, VariantToken } from './types';

const MAX_CHOICES = 12;

export function isDish(token: Token | undefined): token is DishToken {
  return token?.type === 'dish';
}

export function isQuantity(token: Token | undefined): token is QuantityToken {
  return token?.type === 'quantity';
}

/** Returns true for the tokens that make up an order line. */
export function isLineToken(token: Token | undefined): token is DishToken | VariantToken | QuantityToken {
  return isDish(token) || isQuantity(token) || token?.type === 'variant';
}

export function hasToken({ tokens }: { tokens: Token[] }, ...types: Token['type'][]): boolean {
  return tokens.some(({ type }) => types.includes(type));
}

export function getSpan(spans: Span[]): Span {
  return { start: spans[0]?.start ?? 0, end: spans.at(-1)?.end ?? 0 };
}

export function createIssue(reason: OrderIssueReason, { start, end }: Span, choices: ParsedLine[] = []): OrderIssue {
  return { reason, start, end, choices: choices.slice(0, MAX_CHOICES) };
}
