import { CLAUSE_ENDING, isFillerWord } from '../vocabulary/grammar';
import {
  ADDITION_QUESTION,
  CLAUSE_OPENER,
  CONDITION,
  HANDOVER,
  HESITATION,
  INFORMATION_QUESTION,
  LATER_TIME,
  MEMO,
  MENU_SUGGESTION,
  NARRATIVE_ENDING,
  ORDER_CLOSING,
  ORDER_CONDITION,
  OTHER_TIME,
  PAST_PURCHASE,
  PERMISSION_QUESTION,
  PRAISE,
  QUESTION,
  QUOTE_OR_GIFT,
  RECEIPT_REQUEST,
  REMARK,
  REQUEST,
  WISH,
} from '../vocabulary/intent';
import { findFulfilments } from './fulfilment';
import { isUnexplainedWord } from './refineDishes';
import { isDish, isFiller, isMenuDish, isOrderToken, isQuantity, joinTokens, listNextTokens } from './tokens';
import type { Clause, Token } from './types';

/** 'remark' is anything that orders nothing: a question, a review or small talk. */
type ClauseIntent = 'order' | 'unclear' | 'remark';

function isClauseEnd(tokens: Token[], position: number): boolean {
  const [token, next] = [tokens[position], tokens[position + 1]];
  if (!token || !next) return true;
  if (next.type === 'terminator') return false;
  if (token.type === 'terminator') {
    // "잡채!! 정말 맛있어요" is one remark, not an order and a remark.
    const nextTokens = listNextTokens(tokens, position);
    const isInsideRemark =
      isDish(tokens[position - 1]) && !nextTokens.some(isOrderToken) && PRAISE.test(joinTokens(nextTokens));
    return !isInsideRemark;
  }
  if ((token.type === 'word' || token.type === 'particle') && CLAUSE_ENDING.test(token.text)) return true;
  return next.type === 'word' && CLAUSE_OPENER.test(next.text) && !isDish(token) && token.type !== 'particle';
}

export function splitClauses(text: string, tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  let firstPosition = 0;
  tokens.forEach((token, position) => {
    if (!isClauseEnd(tokens, position)) return;
    const start = tokens[firstPosition]?.start ?? 0;
    const { end } = token;
    clauses.push({ tokens: tokens.slice(firstPosition, position + 1), text: text.slice(start, end), start, end });
    firstPosition = position + 1;
  });
  return clauses;
}

/** Returns the Korean word that closes the clause, or '' when a dish or a quantity closes it. */
function getPredicate(tokens: Token[]): string {
  const last = tokens.filter((token) => token.type === 'word' || isOrderToken(token)).at(-1);
  return last?.type === 'word' && /[가-힣]/.test(last.text) ? last.text : '';
}

export function isQuestion({ text, tokens }: Clause): boolean {
  return QUESTION.test(text) || QUESTION.test(getPredicate(tokens));
}

/** "픽업 몇 시까지예요?" only asks, but "배달 가능할까요?" also requests. */
export function isInformationQuestion(clause: Clause): boolean {
  const isRequest = PERMISSION_QUESTION.test(clause.text) || REQUEST.test(clause.text);
  return isQuestion(clause) && (INFORMATION_QUESTION.test(clause.text) || !isRequest);
}

function classifyQuestion({ text, tokens }: Clause): ClauseIntent {
  if (INFORMATION_QUESTION.test(text) || PAST_PURCHASE.test(text)) {
    // "잡채 2 멸치 1 얼마예요?" may order as well as ask.
    const countedQuantities = tokens.filter((token) => isQuantity(token) && token.qty !== null);
    return countedQuantities.length > 1 && tokens.some(isMenuDish) ? 'unclear' : 'remark';
  }
  if (!tokens.some(isQuantity)) {
    const mayOrder = REQUEST.test(text) || ADDITION_QUESTION.test(text);
    return mayOrder && tokens.some(isMenuDish) ? 'unclear' : 'remark';
  }
  // "2개 배달 되나요?" orders, but "2개 사면 할인 되나요?" asks about something else.
  const wordsAfterQuantity = tokens.slice(tokens.findIndex(isQuantity));
  const hasOtherTopic = wordsAfterQuantity.some(
    (token) => token.text.length > 1 && isUnexplainedWord(token) && !PERMISSION_QUESTION.test(token.text),
  );
  if (REQUEST.test(text) || (PERMISSION_QUESTION.test(text) && !hasOtherTopic)) return 'order';
  return tokens.some(isDish) ? 'unclear' : 'remark';
}

/** Returns true when the clause ends in a verb that says nothing about ordering or handover: "두 개 아직 있어요". */
function hasUnrelatedVerb({ text, tokens }: Clause): boolean {
  const predicate = getPredicate(tokens);
  if (!CLAUSE_ENDING.test(predicate) || isFillerWord(predicate) || ORDER_CLOSING.test(predicate)) return false;
  return findFulfilments(text).length === 0 && !MEMO.test(text) && !HANDOVER.test(text);
}

function classifyCountedStatement(clause: Clause): ClauseIntent {
  const { text, tokens } = clause;
  const isOtherTime = OTHER_TIME.test(text);
  if (PAST_PURCHASE.test(text)) {
    // "어제 먹었던 잡채 2개요" and "잡채 2개 주문했어요" may still be orders.
    const endsWithQuantity = /[가-힣]/.test(text) && getPredicate(tokens) === '';
    return endsWithQuantity || (!isOtherTime && /(?:주문|신청)했[어습]/.test(text)) ? 'unclear' : 'remark';
  }
  // A story says "잡채 두 팩"; only an order says "잡채 2".
  const hasBareNumber = tokens.some(
    (token, position) => isQuantity(token) && /^\d+$/.test(token.text) && isMenuDish(tokens[position - 1]),
  );
  const isNarrative = !hasBareNumber && (NARRATIVE_ENDING.test(getPredicate(tokens)) || hasUnrelatedVerb(clause));
  if (tokens.some(isMenuDish)) return isOtherTime || isNarrative ? 'unclear' : 'order';
  return (isOtherTime && !tokens.some(isDish)) || isNarrative || REMARK.test(text) ? 'remark' : 'order';
}

function classifyUncountedStatement({ text, tokens }: Clause): ClauseIntent {
  if (OTHER_TIME.test(text) || PAST_PURCHASE.test(text)) return 'remark';
  const firstDishPosition = tokens.findIndex(isDish);
  const isBareList = tokens.slice(firstDishPosition + 1).every((token) => token.type !== 'word' || isFiller(token));
  if (isBareList || findFulfilments(text).length > 0) return 'order';
  if (!tokens.some(isMenuDish)) return 'remark';
  const hasCondition = tokens.some(
    (token) => token.type === 'word' && CONDITION.test(token.text) && ORDER_CONDITION.test(token.text),
  );
  if (hasCondition || WISH.test(text)) return 'unclear';
  return REMARK.test(text) || CLAUSE_ENDING.test(getPredicate(tokens)) ? 'remark' : 'unclear';
}

function hasNonPurchaseTopic(text: string): boolean {
  return QUOTE_OR_GIFT.test(text) || (RECEIPT_REQUEST.test(text) && OTHER_TIME.test(text));
}

export function classifyClause(clause: Clause): ClauseIntent {
  const { text, tokens } = clause;
  if (!tokens.some((token) => isOrderToken(token) || token.type === 'variant')) return 'remark';
  if (HESITATION.test(text) || hasNonPurchaseTopic(text)) {
    return tokens.some(isMenuDish) && tokens.some(isQuantity) ? 'unclear' : 'remark';
  }
  if (isQuestion(clause)) return classifyQuestion(clause);
  const hasQuantity = tokens.some(isQuantity);
  if (!REQUEST.test(text)) return hasQuantity ? classifyCountedStatement(clause) : classifyUncountedStatement(clause);
  if (hasQuantity) return LATER_TIME.test(text) ? 'unclear' : 'order';
  return LATER_TIME.test(text) || MENU_SUGGESTION.test(text) ? 'remark' : 'order';
}
