import { findMatchEnd, findSpan, type Span } from '../text/patterns';
import {
  CHANGE,
  CONDITION,
  HANDOVER_CHANGE,
  INFORMATION_QUESTION,
  NOTICE,
  PAST_PURCHASE,
  REFERENCE,
  REMARK,
  SENTENCE_ENDING,
  WISH,
  WITHDRAWAL,
} from '../vocabulary/intent';
import { findFulfilments } from './fulfilment';
import { hasBareCount, isOrderClause, isRequestClause } from './orderForm';
import { hasToken, isDish, isLineToken, isQuantity } from './tokens';
import type { Clause, Message, Token } from './types';

const REPLACEMENT_REQUEST = / ?(?:해|할|하겠|주|줘|부탁|보내|올려|가능|요|[^가-힣 ]|$)/y;

/** Finds "잡채는 빼", or the "3개로" or "멸치로" that replaces something. */
function findLineChange(text: string, token: Token, next: Token | undefined): Span | undefined {
  if (!isLineToken(token)) return undefined;
  const isReplacement = token.type !== 'variant' && next?.type === 'particle' && /^으?로$/.test(next.text);
  const isRequested = isReplacement && findMatchEnd(REPLACEMENT_REQUEST, text, next.end) !== null;
  const end = isRequested ? next.end : findMatchEnd(WITHDRAWAL, text, token.end);
  return end === null ? undefined : { start: token.start, end };
}

/** Returns the words that cancel or change an earlier order. */
export function findChange({ text, tokens, clauses }: Message): Span | undefined {
  const change =
    findSpan(CHANGE, text) ??
    tokens.map((token, index) => findLineChange(text, token, tokens[index + 1])).find(Boolean) ??
    (tokens.some(isDish) ? undefined : findSpan(HANDOVER_CHANGE, text));
  if (!change) return undefined;
  // "수저는 안 주셔도 돼요" is a note, and "잡채 2개, 없으면 취소해 주세요" is a conditional order.
  const isInNote = tokens.some(({ type, start, end }) => type === 'note' && start < change.start && change.end <= end);
  const leftovers = clauses.flatMap((clause) => clause.leftovers);
  const isConditional = leftovers.some((leftover) => leftover.start <= change.start && CONDITION.test(leftover.text));
  return isInNote || (isConditional && tokens.some(isQuantity)) ? undefined : change;
}

export function isPlainCourtesy({ text, tokens }: Message): boolean {
  const courtesyTypes: Token['type'][] = ['courtesy', 'feedback', 'filler', 'separator', 'terminator'];
  return tokens.every(({ type }) => courtesyTypes.includes(type)) && !REFERENCE.test(text);
}

/** A quantity is small talk only in a report ("두 팩 다 먹었어요") or in a question about the dish ("한 팩 얼마예요"). */
function isQuantityExplained(clause: Clause): boolean {
  const { text, start, tokens } = clause;
  const quantities = tokens.filter(isQuantity).filter((quantity) => !/^(?:몇|\d+$)/.test(quantity.text));
  const lastQuantity = quantities.at(-1);
  if (hasBareCount(clause)) return false;
  if (!lastQuantity) return true;
  const followingText = text.slice(lastQuantity.end - start);
  const isAboutOnePack = quantities.length === 1 && lastQuantity.qty === 1;
  return PAST_PURCHASE.test(followingText) || (isAboutOnePack && INFORMATION_QUESTION.test(followingText));
}

/** Returns true when there is evidence that the message orders nothing. Any other message is at least reviewed. */
export function isSmallTalk(message: Message): boolean {
  const { text, tokens, clauses } = message;
  if (NOTICE.test(text) && !clauses.some((clause) => hasToken(clause, 'dish') && isRequestClause(clause))) return true;
  if (clauses.some(isOrderClause) || !clauses.every(isQuantityExplained) || REFERENCE.test(text)) return false;
  if (!tokens.some(isDish)) {
    // "그거 하나 주세요" and "꿔바로우 주세요" ask for something, although they name no known food.
    return !clauses.some((clause) => hasToken(clause, 'request') && hasToken(clause, 'word', 'quantity', 'amount'));
  }
  const asksForHandover = clauses.some(
    (clause) => findFulfilments(clause.text).length > 0 && isRequestClause(clause) && clause.leftovers.length === 0,
  );
  if (hasToken(message, 'request') || asksForHandover || WISH.test(text)) return false;
  return REMARK.test(text) || SENTENCE_ENDING.test(text);
}
