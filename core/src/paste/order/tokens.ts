import type { Span } from '../text/patterns';
import { isFillerWord } from '../vocabulary/grammar';
import type { DishToken, IndexedItem, OrderIssue, OrderIssueReason, QuantityToken, Token } from './types';

const MAX_CANDIDATES = 12;
/** The number of tokens that a rule looks ahead or back, which keeps the time linear. */
const MAX_TOKEN_DISTANCE = 6;

export function isDish(token: Token | undefined): token is DishToken {
  return token?.type === 'dish';
}

export function isMenuDish(token: Token | undefined): boolean {
  return isDish(token) && token.match !== 'unknown';
}

export function isQuantity(token: Token | undefined): token is QuantityToken {
  return token?.type === 'quantity';
}

export function isOrderToken(token: Token): boolean {
  return isDish(token) || isQuantity(token);
}

export function isFiller(token: Token): boolean {
  return token.type === 'particle' || (token.type === 'word' && isFillerWord(token.text));
}

/** Returns the nearest token before `position` that is not a filler. */
export function findPreviousToken(tokens: Token[], position: number): Token | undefined {
  const precedingTokens = tokens.slice(Math.max(0, position - MAX_TOKEN_DISTANCE), position);
  return precedingTokens.reverse().find((token) => !isFiller(token));
}

/** Returns the nearest tokens after `position` that are not fillers. */
export function listNextTokens(tokens: Token[], position: number): Token[] {
  return tokens.slice(position + 1, position + 1 + MAX_TOKEN_DISTANCE).filter((token) => !isFiller(token));
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

export function createIssue(
  reason: OrderIssueReason,
  { start, end }: Span,
  candidates: IndexedItem[] = [],
  qty: number | null = null,
): OrderIssue {
  return { reason, start, end, candidateItemIds: candidates.slice(0, MAX_CANDIDATES).map(({ id }) => id), qty };
}
