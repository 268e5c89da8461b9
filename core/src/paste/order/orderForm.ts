import { findSpan, type Span } from '../text/patterns';
import { DAY } from '../vocabulary/details';
import { CLAUSE_ENDING } from '../vocabulary/grammar';
import {
  ACKNOWLEDGEMENT,
  CONDITION,
  EXPLANATION,
  HANDOVER_TOPIC,
  NOTICE,
  QUALIFIER,
  REFERENCE,
  REMARK,
  TRAILING_QUALIFIER,
  WISH,
} from '../vocabulary/intent';
import { SIGNATURE_TYPES } from './clauses';
import { findFulfilments } from './fulfilment';
import { createIssue, getSpan, hasToken, isDish, isLineToken, isQuantity } from './tokens';
import type { Clause, Message, OrderIssue } from './types';

/** What the clauses with lines say as a whole. */
type OrderShape = Span & { isRequested: boolean; isCounted: boolean; hasFulfilment: boolean };

const POLITE_PARTICLE = /^이?[요용욤여염욥유]$/;
const SELF_INTRODUCTION = /(?:입니다|이에요|예요|인데요)$/;

function isQuestion(clause: Clause): boolean {
  return clause.text.includes('?') || hasToken(clause, 'permission');
}

/** Returns true when the clause asks for something: "주세요", "배달", "2개요", or "2개 가능할까요?". */
export function isRequestClause(clause: Clause): boolean {
  const { text, tokens } = clause;
  // "1개도 배달 되나요?" asks about the minimum order.
  if (hasToken(clause, 'permission'))
    return hasToken(clause, 'quantity') && !/[개팩통나](?:만?도|만 ?배[달송])/.test(text);
  if (hasToken(clause, 'request')) return true;
  if (text.includes('?') && !/주[실시]/.test(text)) return false;
  return findFulfilments(text).length > 0 || tokens.some((token) => POLITE_PARTICLE.test(token.text));
}

/** A story says "잡채 두 팩"; only an order says "잡채 2". */
export function hasBareCount({ tokens }: Clause): boolean {
  return tokens.some((token, index) => /^\d{1,2}$/.test(token.text) && isLineToken(tokens[index - 1]));
}

/** Returns true when all of the clause fits the order form, and it either counts a dish or asks for one. */
export function isOrderClause(clause: Clause): boolean {
  if (clause.leftovers.length > 0 || !clause.tokens.some(isLineToken)) return false;
  const isPriceList = hasToken(clause, 'amount') && !hasToken(clause, 'note');
  return isRequestClause(clause) || (hasToken(clause, 'quantity') && !isQuestion(clause) && !isPriceList);
}

/** Returns the clauses whose dishes become lines. Beside an order, a remark such as "지난번 잡채 맛있었어요" adds none. */
export function selectLineClauses({ text, clauses }: Message): Clause[] {
  const orderClauses = new Set(clauses.filter(isOrderClause));
  const countedDishes = clauses
    .filter((clause) => orderClauses.has(clause) || hasToken(clause, 'quantity'))
    .flatMap((clause) => clause.tokens.filter(isDish));
  const orderEnd = getSpan([...orderClauses]).end;
  const endsWithWish = WISH.test(text.slice(orderEnd));
  const countedItems = new Set(countedDishes.flatMap(({ items }) => items));

  return clauses.filter((clause) => {
    if (orderClauses.has(clause) || hasToken(clause, 'quantity')) return true;
    const dishes = clause.tokens.filter(isDish);
    if (dishes.length === 0) return hasToken(clause, 'variant') && clause.leftovers.length === 0;
    if (countedDishes.length === 0 || clause.leftovers.length === 0) return true;
    const namesOtherItem = dishes.some(
      ({ items }) => items.length > 0 && !items.some((item) => countedItems.has(item)),
    );
    const hasWish = clause.start >= orderEnd ? endsWithWish : WISH.test(clause.text);
    return namesOtherItem && (hasWish || !REMARK.test(clause.text));
  });
}

/** Returns true when a clause without lines cannot affect the order, although it has unknown words. */
function isUnrelatedClause(clause: Clause, order: OrderShape): boolean {
  const { text, tokens, leftovers } = clause;
  const hasLeftover = (pattern: RegExp): boolean => leftovers.some((leftover) => pattern.test(leftover.text));
  if (hasLeftover(QUALIFIER)) return false;
  const isHandoverNote = HANDOVER_TOPIC.test(text) || (order.hasFulfilment && hasToken(clause, 'time'));
  if (isHandoverNote && order.isRequested && order.isCounted) return true;
  if (hasToken(clause, 'request', 'permission')) return false;

  const isSignature = hasToken(clause, ...SIGNATURE_TYPES);
  const isRemark = hasLeftover(EXPLANATION) || REMARK.test(text);
  if (clause.start > order.start) {
    if (isQuestion(clause) || hasLeftover(TRAILING_QUALIFIER)) return false;
    // A list that asks for nothing may be part of a story, and so may "저는 잡채요".
    return isSignature || (isRemark && order.isRequested && order.isCounted);
  }
  // A single word may be an unknown dish.
  const isSentence = hasLeftover(CLAUSE_ENDING) || tokens.filter(({ type }) => type !== 'terminator').length > 1;
  return (
    isSignature ||
    hasLeftover(SELF_INTRODUCTION) ||
    (order.isRequested && (isRemark || (isSentence && order.isCounted)))
  );
}

function listUnmatchedText({ text, tokens, clauses }: Message, lineClauses: Clause[]): Clause['leftovers'] {
  const lineClauseSet = new Set(lineClauses);
  const order: OrderShape = {
    ...getSpan(lineClauses),
    isRequested: clauses.some((clause) => isRequestClause(clause) || hasBareCount(clause)),
    isCounted: tokens.some(isQuantity),
    hasFulfilment: findFulfilments(text).length > 0,
  };
  // "파김치 나왔네요! 2개 주세요" counts the only dish that the message names.
  const hasTopicDish =
    tokens.filter(isDish).length === 1 &&
    lineClauses.some((clause) => isOrderClause(clause) && isRequestClause(clause) && hasToken(clause, 'quantity'));

  const unmatchedText = clauses.flatMap((clause) => {
    const isCounted = hasToken(clause, 'quantity');
    if (!lineClauseSet.has(clause) || (hasTopicDish && !isCounted))
      return isUnrelatedClause(clause, order) ? [] : clause.leftovers;
    if (clause.leftovers.length > 0 || isOrderClause(clause)) return clause.leftovers;
    // A line with only a dish relies on a quantity or a request in another line.
    const isListEntry = !isCounted && !isQuestion(clause) && (order.isCounted || order.isRequested);
    return isListEntry ? [] : [clause];
  });
  return unmatchedText.length === 0 && lineClauses.length === 0 ? clauses.slice(0, 1) : unmatchedText;
}

/** Returns an issue for each part of the message that the order form does not account for. */
export function listFormIssues(message: Message, lineClauses: Clause[]): OrderIssue[] {
  const issues = listUnmatchedText(message, lineClauses).map((span) =>
    createIssue(CONDITION.test(span.text) ? 'conditional' : 'unknownWords', span),
  );
  const indirectWording = [REFERENCE, ACKNOWLEDGEMENT, NOTICE]
    .map((pattern) => findSpan(pattern, message.text))
    .find(Boolean);
  if (indirectWording && issues.length === 0) issues.push(createIssue('unknownWords', indirectWording));
  const day = findSpan(DAY, message.text);
  return day ? [...issues, createIssue('otherDay', day)] : issues;
}
