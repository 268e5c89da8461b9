import { LIMITS } from '../../validation/limits';
import { isSyllable } from '../text/hangul';
import { findDishType, isDishType } from '../vocabulary/food';
import { NON_NOUN_ENDING } from '../vocabulary/grammar';
import { isDish, isQuantity } from './tokens';
import type { DishToken, Token } from './types';

function createUnknownDish(first: Token, last: Token = first): DishToken {
  const text = first === last ? first.text : `${first.text} ${last.text}`;
  return { type: 'dish', match: 'unknown', items: [], relatedItems: [], text, start: first.start, end: last.end };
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
  if (narrowedDish || !isDish(token) || previous.end - previous.start > LIMITS.nameLength) return narrowedDish;
  if (isDish(previous)) return mergeDishPair(previous, token);
  // An unknown prefix makes another dish: 중국식잡채 is not 잡채.
  const isPrefix = isUnknownNoun(previous) && previous.end === token.start;
  return isPrefix ? createUnknownDish(previous, token) : null;
}

function isUnknownNoun({ type, text }: Token): boolean {
  return type === 'word' && /^[가-힣]{2}/.test(text) && !NON_NOUN_ENDING.test(text);
}

/** Joins the tokens of one dish name, and reads an unknown noun that has its own quantity as an unknown dish. */
export function mergeDishNames(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = mergedTokens.at(-1);
    const mergedToken = previous ? mergeNeighbours(previous, token) : null;
    if (mergedToken) mergedTokens.pop();
    mergedTokens.push(mergedToken ?? token);
  }
  return mergedTokens.map((token, index) => {
    const hasOwnQuantity = isQuantity(mergedTokens[index + 1]) && !isDish(mergedTokens[index - 1]);
    return hasOwnQuantity && isUnknownNoun(token) ? createUnknownDish(token) : token;
  });
}
