import type { Span } from '../text/patterns';
import {
  CHANGE,
  CONDITION,
  EARLIER_ORDER,
  HANDOVER,
  HANDOVER_CHANGE,
  MULTIPLIER,
  NEGATION,
  NOTICE,
  ORDER_CONDITION,
  POLITE_CONDITION,
  POSSIBLE_NOTICE,
  REFERENCE,
  REQUEST,
  SELF_CORRECTION,
} from '../vocabulary/intent';
import { isQuestion } from './clauses';
import { findRejectedFulfilment } from './fulfilment';
import { isDish, isMenuDish, isOrderToken, isQuantity, joinTokens, listNextTokens } from './tokens';
import type { Clause, Token } from './types';

const MIN_PRICE_LIST_LENGTH = 2;

function findPattern(pattern: RegExp, text: string): Span | undefined {
  const match = pattern.exec(text);
  return match ? { start: match.index, end: match.index + match[0].length } : undefined;
}

function isNoticeClause(clause: Clause): boolean {
  return NOTICE.test(clause.text) && !isQuestion(clause);
}

/** Returns true for the shop's own announcement, price list or reply. */
export function isShopNotice(clauses: Clause[], tokens: Token[]): boolean {
  const hasCustomerRequest = clauses.some(
    (clause) =>
      clause.tokens.some(isDish) &&
      (REQUEST.test(clause.text) || /[\d개팩나]이?요/.test(clause.text)) &&
      !isNoticeClause(clause),
  );
  if (hasCustomerRequest) return false;
  const pricedDishes = tokens.filter((token, position) => isDish(token) && tokens[position + 1]?.type === 'amount');
  return clauses.some(isNoticeClause) || (pricedDishes.length >= MIN_PRICE_LIST_LENGTH && !tokens.some(isQuantity));
}

/** "잡채는 빼 주세요" withdraws a dish, but in "김밥 2줄 오이 빼 주세요" 오이 is an ingredient. */
function findWithdrawnToken(tokens: Token[]): Token | undefined {
  const firstDish = tokens.find(isMenuDish);
  const countedNames = new Set(
    tokens.filter((_token, position) => isQuantity(tokens[position + 1])).map(({ text }) => text),
  );
  return tokens.find((token, position) => {
    if (!isMenuDish(token) && !isQuantity(token) && token.type !== 'variant') return false;
    const followingText = joinTokens(listNextTokens(tokens, position));
    const isOrderedDish = token === firstDish || countedNames.has(token.text);
    const isIngredient = isDish(token) && token.match === 'partial' && !isOrderedDish && followingText.startsWith('빼');
    // 빼놓다 and 빼두다 mean to set aside for the customer.
    return NEGATION.test(followingText) && !isIngredient && !/^빼 ?[놔놓둬두]/.test(followingText);
  });
}

/** Finds the new quantity in "아까 잡채 3개로 해 주세요". */
function findReplacementQuantity(text: string, tokens: Token[]): Token | undefined {
  const particle = EARLIER_ORDER.test(text) ? /^(?:으?로|만)/ : /^으?로/;
  return tokens.find((token, position) => {
    const next = tokens[position + 1];
    return isQuantity(token) && next?.start === token.end && !isDish(next) && particle.test(next.text);
  });
}

/** Finds the first dish of "소갈비찜을 돼지갈비찜으로". */
function findReplacedDish(tokens: Token[]): Token | undefined {
  return tokens.find((token, position) => {
    const [sourceParticle, replacement, targetParticle] = tokens.slice(position + 1, position + 4);
    if (!isDish(token) || !isDish(replacement)) return false;
    return /^(?:[을를은는]|에서)$/.test(sourceParticle?.text ?? '') && /^으?로$/.test(targetParticle?.text ?? '');
  });
}

/** Returns the words that cancel or replace an earlier order. */
export function findChange(text: string, tokens: Token[]): Span | undefined {
  return (
    findPattern(CHANGE, text) ??
    findWithdrawnToken(tokens) ??
    findReplacedDish(tokens) ??
    findReplacementQuantity(text, tokens)
  );
}

/** Returns the words that change an earlier order in a message that names no dish. */
export function findHandoverChange(text: string): Span | undefined {
  return findRejectedFulfilment(text) ?? findPattern(HANDOVER_CHANGE, text);
}

function hasOrderCondition({ tokens }: Clause): boolean {
  const position = tokens.findIndex((token) => token.type === 'word' && CONDITION.test(token.text));
  if (position === -1) return false;
  const conditionTokens = tokens.slice(position);
  if (conditionTokens.some((token) => isMenuDish(token) || isQuantity(token))) return true;
  const conditionText = joinTokens(conditionTokens);
  return ORDER_CONDITION.test(conditionText) && !POLITE_CONDITION.test(conditionText) && !HANDOVER.test(conditionText);
}

/** Returns the first clause that makes the order depend on something. */
export function findCondition(clauses: Clause[]): Span | undefined {
  return clauses.find(hasOrderCondition);
}

/** Returns a word between two parts of an order that takes the first back or offers a choice. */
export function findCorrection(tokens: Token[]): Span | undefined {
  const orderTokens = tokens.filter(isOrderToken);
  const [start, end] = [orderTokens[0]?.start ?? 0, orderTokens.at(-1)?.start ?? 0];
  return tokens.find((token) => token.start > start && token.start < end && SELF_CORRECTION.test(token.text));
}

/** Returns the words that order by pointing at another order, or that sound like the shop's reply to one. */
export function findIndirectWording(text: string, hasDishes: boolean): Span | undefined {
  return findPattern(REFERENCE, text) ?? (hasDishes ? findPattern(POSSIBLE_NOTICE, text) : undefined);
}

export function findMultiplier(text: string): Span | undefined {
  return findPattern(MULTIPLIER, text);
}
