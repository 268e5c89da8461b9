import { ADDRESS_WORD } from '../vocabulary/details';
import { ADVERBIAL_ENDING, CLAUSE_ENDING, ORDER_PARTICLE, PURPOSE_ENDING } from '../vocabulary/grammar';
import { QUALIFIER, TRAILING_QUALIFIER } from '../vocabulary/intent';
import { findFulfilments } from './fulfilment';
import type { MenuIndex } from './menuIndex';
import { mergeDishNames } from './mergeDishNames';
import { tokenizeMessage } from './tokenizeMessage';
import { getSpan, hasToken, isLineToken, isQuantity } from './tokens';
import type { Clause, Message, Token } from './types';

/** A signature ends with one of these: "도담 4172", "한빛 203동 1504호". */
export const SIGNATURE_TYPES: Token['type'][] = ['phone', 'phoneSuffix', 'address'];
const HANDOVER_TYPES: Token['type'][] = ['note', 'time', 'address', 'request'];

function splitClauses(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [];
  let clause: Token[] = [];
  let hasLineToken = false;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    clause.push(token);
    hasLineToken ||= isLineToken(token);
    if (next?.type === 'terminator' || next?.type === 'particle') return;
    const endsSignature = !hasLineToken && SIGNATURE_TYPES.includes(token.type);
    const endsSentence = token.type === 'terminator' || (!isLineToken(token) && CLAUSE_ENDING.test(token.text));
    if (next && !endsSignature && !endsSentence) return;
    clauses.push(clause);
    clause = [];
    hasLineToken = false;
  });
  return clauses;
}

function isLeftover(token: Token, previous: Token | undefined): boolean {
  if (token.type !== 'particle' || !isLineToken(previous)) return token.type === 'word';
  const choosesVariant = previous.type !== 'quantity' && /^으?로$/.test(token.text);
  return !choosesVariant && !ORDER_PARTICLE.test(token.text);
}

/** The order form has three slots for free text: a building's name, a dish's purpose and the manner of the handover. */
function fitsFreeTextSlot(text: string, next: Token | undefined, isInHandover: boolean): boolean {
  if ([text, ...text.split(' ')].some((word) => QUALIFIER.test(word)) || TRAILING_QUALIFIER.test(text)) return false;
  if (next?.type === 'address' && ADDRESS_WORD.test(text)) return true;
  if (next?.type === 'dish') return PURPOSE_ENDING.test(text);
  if (!isInHandover || !next || !HANDOVER_TYPES.includes(next.type)) return false;
  // A bare noun directly before 배달 or 주세요 may be an unknown dish.
  const isBeforeVerb = next.type === 'request' || findFulfilments(next.text).length > 0;
  return !isBeforeVerb || ADVERBIAL_ENDING.test(text) || ADDRESS_WORD.test(text);
}

/** Returns the offset after which the clause only says how the order is handed over, or Infinity. */
function findHandoverStart(clause: Clause): number {
  const lastLineToken = clause.tokens.filter(isLineToken).at(-1);
  if (findFulfilments(clause.text).length === 0 || hasToken(clause, 'permission')) return Infinity;
  if (!lastLineToken) return clause.start - 1;
  return isQuantity(lastLineToken) ? lastLineToken.end : Infinity;
}

function createClause(messageText: string, tokens: Token[]): Clause {
  const sliceTokens = (run: Token[]): Clause['leftovers'][number] => {
    const { start, end } = getSpan(run);
    return { start, end, text: messageText.slice(start, end) };
  };
  const clause: Clause = { ...sliceTokens(tokens), tokens, leftovers: [] };
  const handoverStart = findHandoverStart(clause);
  const hasLineToken = tokens.some(isLineToken);
  const leftoverFlags = tokens.map(
    (token, index) => isLeftover(token, tokens[index - 1]) || (hasLineToken && token.type === 'feedback'),
  );

  let runStart = 0;
  leftoverFlags.forEach((isInRun, index) => {
    if (!isInRun) runStart = index + 1;
    if (!isInRun || leftoverFlags[index + 1]) return;
    const run = sliceTokens(tokens.slice(runStart, index + 1));
    if (!fitsFreeTextSlot(run.text, tokens[index + 1], run.start > handoverStart)) clause.leftovers.push(run);
  });
  return clause;
}

/** Splits normalized text into tokens and clauses. A clause without leftovers fits the order form. */
export function readMessage(text: string, index: MenuIndex): Message {
  const tokens = mergeDishNames(tokenizeMessage(text, index));
  return { text, tokens, clauses: splitClauses(tokens).map((clauseTokens) => createClause(text, clauseTokens)) };
}
