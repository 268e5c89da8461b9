import { LIMITS } from '../../validation/limits';
import { isSyllable } from '../text/hangul';
import { isDishType, isFoodName, findDishType } from '../vocabulary/food';
import { CLAUSE_ENDING, CONJUNCTION, isFillerWord, isNonDishNoun, NON_NOUN_ENDING } from '../vocabulary/grammar';
import { CONDITION, HANDOVER, MEMO, NEGATION, REQUEST, VAGUE_AMOUNT } from '../vocabulary/intent';
import { findFulfilments } from './fulfilment';
import { isDish, isQuantity, joinTokens, listNextTokens } from './tokens';
import type { DishToken, Token } from './types';

function createUnknownDish(first: Token, last: Token = first): DishToken {
  const text = first === last ? first.text : `${first.text} ${last.text}`;
  return { type: 'dish', match: 'unknown', items: [], relatedItems: [], text, start: first.start, end: last.end };
}

/** Returns true for a word that no vocabulary table explains, so it may name a dish. */
export function isUnexplainedWord(token: Token | undefined): boolean {
  if (token?.type !== 'word' || isFillerWord(token.text) || isNonDishNoun(token.text)) return false;
  const patterns = [CLAUSE_ENDING, REQUEST, HANDOVER, MEMO, VAGUE_AMOUNT];
  return !patterns.some((pattern) => pattern.test(token.text)) && findFulfilments(token.text).length === 0;
}

/** Returns the one dish that two neighbours name together, or null when they are separate dishes. */
function mergeDishPair(first: DishToken, second: DishToken): DishToken | null {
  const numberCount = [first, second].filter(({ match }) => match === 'number').length;
  if (numberCount === 2 || (first.match === 'exact' && second.match === 'exact' && first.end < second.start))
    return null;

  const secondItems = new Set(second.relatedItems);
  const items = first.relatedItems.filter((item) => secondItems.has(item));
  if (items.length > 0) return { ...createUnknownDish(first, second), match: 'exact', items, relatedItems: items };
  if (numberCount === 1) return { ...createUnknownDish(first, second), items: [...first.items, ...second.items] };

  const hasUnknownPart = first.match === 'unknown' || (first.match === 'partial' && second.match === 'unknown');
  const isFirstIngredient = hasUnknownPart && findDishType(first.text) === null;
  const isSecondDishType = second.match !== 'exact' && isDishType(second.text);
  return isFirstIngredient || isSecondDishType || first.end === second.start ? createUnknownDish(first, second) : null;
}

/** Applies a word that chooses among the items of an ambiguous dish: "진미채 간장맛으로", "아기 미역국". */
function narrowDish(dish: Token, modifier: Token): DishToken | null {
  if (!isDish(dish) || modifier.type !== 'word' || dish.relatedItems.length < 2) return null;
  const stem = modifier.text.replace(/(?:맛|용)?(?:으로|로|이요|요)?$/, '');
  const items = stem.length > 1 ? dish.relatedItems.filter((item) => item.fullName.includes(stem)) : [];
  if (items.length === 0 || !isSyllable(stem.charAt(0))) return null;
  const [start, end] = [Math.min(dish.start, modifier.start), Math.max(dish.end, modifier.end)];
  return { ...dish, items, relatedItems: items, start, end };
}

function mergeNeighbours(previous: Token, token: Token): Token | null {
  const narrowedDish = narrowDish(previous, token) ?? narrowDish(token, previous);
  if (narrowedDish) return narrowedDish;
  if (!isDish(token)) return null;
  if (isDish(previous))
    return previous.end - previous.start > LIMITS.nameLength ? null : mergeDishPair(previous, token);
  // An unexplained prefix makes another dish: 중국식잡채 is not 잡채, and "리코타 샐러드" is not 감자샐러드.
  const isAttached = previous.end === token.start && token.match !== 'number';
  const isGenericName =
    token.match === 'partial' && (isDishType(token.text) || (/^[a-z]+$/.test(token.text) && isFoodName(token.text)));
  const hasPrefix = (isAttached || isGenericName) && isUnexplainedWord(previous);
  return hasPrefix ? createUnknownDish(previous, token) : null;
}

function mergeDishNames(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = mergedTokens.at(-1);
    const mergedToken = previous ? mergeNeighbours(previous, token) : null;
    if (mergedToken) mergedTokens.pop();
    mergedTokens.push(mergedToken ?? token);
  }
  return mergedTokens;
}

/** A short part of a name that is not a food, such as 궁중 of 궁중떡볶이, abbreviates it only in a list or an order. */
function isAccidentalMatch(tokens: Token[], position: number): boolean {
  const token = tokens[position];
  if (!isDish(token) || token.match !== 'partial' || isFoodName(token.text) || isQuantity(tokens[position - 1]))
    return false;
  const nextTokens = listNextTokens(tokens, position);
  const [next] = nextTokens;
  if (token.text === 'a' && isDish(next)) return true;
  const isQualified = NEGATION.test(joinTokens(nextTokens)) || nextTokens.some(({ text }) => CONDITION.test(text));
  if (isQualified || /[가-힣]{3}/.test(token.text)) return false;
  return (
    next?.type === 'word' &&
    !REQUEST.test(joinTokens(nextTokens.slice(0, 2))) &&
    findFulfilments(next.text).length === 0
  );
}

/** Returns true when the word at `position` stands where only a dish can: before a quantity or in a list of dishes. */
function isInDishPosition(tokens: Token[], position: number): boolean {
  const [previous, token, next] = [tokens[position - 1], tokens[position], tokens[position + 1]];
  if (!token || !isUnexplainedWord(token)) return false;
  if (/^[a-z]/.test(token.text)) {
    return isDish(previous) ? isQuantity(next) : isQuantity(previous) && !isDish(tokens[position - 2]);
  }
  if (NON_NOUN_ENDING.test(token.text)) return false;
  if (isQuantity(next)) return next.scope !== 'total';
  if (next && /^(?:주세|추가)/.test(next.text)) return true;
  if (/.(?:랑|하고)$/.test(token.text)) return isDish(next);
  const followsList = previous?.type === 'separator' && isDish(tokens[position - 2]);
  return followsList && (CONJUNCTION.test(previous.text) || next?.type === 'separator');
}

/** Uses each token's neighbours to decide what is a dish, and joins the words of one dish name. */
export function refineDishes(tokens: Token[]): Token[] {
  const mergedTokens = mergeDishNames(tokens);
  return mergedTokens.map((token, position): Token => {
    if (isAccidentalMatch(mergedTokens, position)) return { ...token, type: 'word' };
    return isInDishPosition(mergedTokens, position) ? createUnknownDish(token) : token;
  });
}
