import { CLAUSE_ENDING } from '../vocabulary/grammar';
import {
  CLAUSE_OPENER,
  INFORMATION_QUESTION,
  LATER_TIME,
  MENU_SUGGESTION,
  OTHER_TIME,
  PAST_PURCHASE,
  PERMISSION_QUESTION,
  QUESTION,
  REMARK,
  REQUEST,
} from '../vocabulary/intent';
import { findFulfilments } from './fulfilment';
import { isDish, isFiller, isMenuDish, isQuantity } from './tokens';
import type { Clause, Token } from './types';

/** 'remark' is anything that orders nothing: a question, a review or small talk. */
export type ClauseIntent = 'order' | 'unclear' | 'remark';

function isClauseBoundary(token: Token, next: Token): boolean {
  if (next.type === 'terminator') return false;
  if (token.type === 'terminator') return true;
  if (next.type === 'word' && CLAUSE_OPENER.test(next.text))
    return (!isDish(token) && token.type !== 'particle') || token.text.endsWith('요');
  return (token.type === 'word' || token.type === 'particle') && CLAUSE_ENDING.test(token.text);
}

export function splitClauses(text: string, tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  let firstPosition = 0;
  tokens.forEach((token, position) => {
    const next = tokens[position + 1];
    if (next && !isClauseBoundary(token, next)) return;
    const start = tokens[firstPosition]?.start ?? 0;
    const { end } = token;
    clauses.push({ tokens: tokens.slice(firstPosition, position + 1), text: text.slice(start, end), start, end });
    firstPosition = position + 1;
  });
  return clauses;
}

export function isQuestion({ text, tokens }: Clause): boolean {
  const lastWord = tokens.filter((token) => token.type === 'word').at(-1);
  return (
    QUESTION.test(text) || (lastWord !== undefined && /[가-힣]/.test(lastWord.text) && QUESTION.test(lastWord.text))
  );
}

function classifyQuestion({ text, tokens }: Clause): ClauseIntent {
  if (INFORMATION_QUESTION.test(text) || PAST_PURCHASE.test(text)) {
    // "잡채 2 멸치 1 얼마예요?" may order as well as ask.
    const countedQuantities = tokens.filter((token) => isQuantity(token) && token.qty !== null);
    return countedQuantities.length > 1 && tokens.some(isMenuDish) ? 'unclear' : 'remark';
  }
  if (!tokens.some(isQuantity)) return REQUEST.test(text) && tokens.some(isMenuDish) ? 'unclear' : 'remark';
  if (REQUEST.test(text) || PERMISSION_QUESTION.test(text)) return 'order';
  return tokens.some(isDish) ? 'unclear' : 'remark';
}

function classifyCountedStatement({ text, tokens }: Clause): ClauseIntent {
  const isOtherTime = OTHER_TIME.test(text);
  if (PAST_PURCHASE.test(text)) return !isOtherTime && /(?:주문|신청)했[어습]/.test(text) ? 'unclear' : 'remark';
  if (tokens.some(isMenuDish)) return isOtherTime ? 'unclear' : 'order';
  return isOtherTime || REMARK.test(text) ? 'remark' : 'order';
}

function classifyUncountedStatement({ text, tokens }: Clause): ClauseIntent {
  if (OTHER_TIME.test(text) || PAST_PURCHASE.test(text)) return 'remark';
  const firstDishPosition = tokens.findIndex(isDish);
  const isBareList = tokens.slice(firstDishPosition + 1).every((token) => token.type !== 'word' || isFiller(token));
  if (isBareList || findFulfilments(text).length > 0) return 'order';
  return REMARK.test(text) || !tokens.some(isMenuDish) ? 'remark' : 'unclear';
}

export function classifyClause(clause: Clause): ClauseIntent {
  const { text, tokens } = clause;
  if (!tokens.some((token) => isDish(token) || isQuantity(token) || token.type === 'variant')) return 'remark';
  if (isQuestion(clause)) return classifyQuestion(clause);
  const hasQuantity = tokens.some(isQuantity);
  if (!REQUEST.test(text)) return hasQuantity ? classifyCountedStatement(clause) : classifyUncountedStatement(clause);
  if (hasQuantity) return LATER_TIME.test(text) ? 'unclear' : 'order';
  return LATER_TIME.test(text) || MENU_SUGGESTION.test(text) ? 'remark' : 'order';
}
