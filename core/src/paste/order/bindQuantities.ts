import type { Span } from '../text/patterns';
import { isNonDishNoun } from '../vocabulary/grammar';
import { HEAD_COUNT, PREPARATION, REQUEST, SMALL_TALK, VAGUE_AMOUNT } from '../vocabulary/intent';
import { classifyClause } from './clauses';
import { findPreviousToken, isDish, isQuantity, joinTokens, listNextTokens } from './tokens';
import type { Clause, DishToken, QuantityToken, VariantToken } from './types';

/** One dish that a message asks for. The span covers the dish, its variants and its own quantity. */
export type Mention = Span & {
  dish: DishToken;
  variants: VariantToken[];
  quantity: QuantityToken | null;
  clause: Clause;
  isIntentUnclear: boolean;
  /** Without a quantity, the clause leaves the amount open: "조금", or "잡채랑 멸치 2개". */
  isAmountVague: boolean;
};

export type Binding = {
  mentions: Mention[];
  /** Quantities that belong to no dish. */
  unboundQuantities: QuantityToken[];
  totals: QuantityToken[];
};

type ClauseState = Pick<Mention, 'clause' | 'isIntentUnclear' | 'isAmountVague'> & {
  /** A quantity and variants that precede their dish: "2 large japchae". */
  leadingQuantity: QuantityToken | null;
  leadingVariants: VariantToken[];
};

function addMention(binding: Binding, state: ClauseState, dish: DishToken, span: Span = dish): Mention {
  const { leadingQuantity: quantity, leadingVariants: variants, ...clauseFields } = state;
  const start = Math.min(span.start, quantity?.start ?? span.start, variants[0]?.start ?? span.start);
  const mention = { ...clauseFields, dish, variants, quantity, start, end: span.end };
  binding.mentions.push(mention);
  state.leadingVariants = [];
  if (quantity?.scope !== 'each') state.leadingQuantity = null;
  return mention;
}

/** Returns true for the food in "당근 빼고", "no egg" or small talk, which is not ordered itself. */
function isIncidentalFood({ tokens }: Clause, position: number, dish: DishToken): boolean {
  if (dish.match === 'exact' || dish.match === 'number') return false;
  const nextTokens = listNextTokens(tokens, position).filter((token) => token.type !== 'separator');
  if (SMALL_TALK.test(joinTokens(nextTokens)) && !nextTokens.some(isQuantity)) return true;
  if (dish.match !== 'unknown' && nextTokens.some(isQuantity) && !/^빼/.test(joinTokens(nextTokens))) return false;
  return PREPARATION.test(joinTokens(nextTokens)) || /^(?:no|without)$/.test(tokens[position - 1]?.text ?? '');
}

function bindVariant(binding: Binding, state: ClauseState, variant: VariantToken, position: number): void {
  const [next] = listNextTokens(state.clause.tokens, position);
  const mention = binding.mentions.at(-1);
  const hasVariant = (dish: DishToken): boolean =>
    dish.relatedItems.some((item) => item.variants.includes(variant.key));
  const completesMention = mention?.quantity === null && mention.variants.length === 0 && hasVariant(mention.dish);

  if (isDish(next) && !completesMention) {
    state.leadingVariants = [variant];
  } else if (mention?.quantity && isQuantity(next)) {
    // "제육 대 1 소 2" orders a second size of the same dish.
    addMention(binding, state, mention.dish, variant).variants.push(variant);
  } else if (mention) {
    mention.variants.push(variant);
    mention.end = variant.end;
  }
}

/** Returns the mentions at the end of the list that have no quantity yet, last first. */
function listUncountedMentions(mentions: Mention[]): Mention[] {
  let start = mentions.length;
  while (mentions[start - 1]?.quantity === null) start--;
  return mentions.slice(start).reverse();
}

/** "잡채랑 멸치 2개" may mean two of each, and "치즈 떡볶이 1개" may be one dish and not 치즈김밥 and 떡볶이. */
function mayShareQuantity(uncounted: Mention, counted: Mention): boolean {
  if (uncounted.clause !== counted.clause) return false;
  const isSpaceSeparated =
    counted.clause.text.slice(uncounted.end - counted.clause.start, counted.start - counted.clause.start) === ' ';
  return counted.quantity?.qty !== 1 || (isSpaceSeparated && uncounted.dish.match === 'partial');
}

function bindQuantity(binding: Binding, state: ClauseState, quantity: QuantityToken, position: number): void {
  const previous = findPreviousToken(state.clause.tokens, position);
  const next = listNextTokens(state.clause.tokens, position).find((token) => token.type !== 'variant');
  if (previous?.type === 'word' && isNonDishNoun(previous.text)) return;

  const followsDish = isDish(previous) || previous?.type === 'variant';
  const hasUncountedMention = binding.mentions.at(-1)?.quantity === null;
  if (isDish(next) && (!hasUncountedMention || (!followsDish && /^[a-z]/.test(next.text)))) {
    if (followsDish) binding.unboundQuantities.push(quantity);
    else state.leadingQuantity = quantity;
    return;
  }

  const [mention, ...earlierMentions] = listUncountedMentions(binding.mentions);
  if (!mention) {
    // The 2 of "2공장" is part of a word.
    const startsWord =
      quantity.unit === '' && next?.type === 'word' && next.start === quantity.end && !REQUEST.test(next.text);
    if (!startsWord) binding.unboundQuantities.push(quantity);
    return;
  }
  mention.quantity = quantity;
  mention.end = quantity.end;
  for (const earlierMention of earlierMentions) {
    if (quantity.scope === 'each') earlierMention.quantity = quantity;
    else if (mayShareQuantity(earlierMention, mention)) earlierMention.isAmountVague = true;
  }
}

function bindClause(binding: Binding, state: ClauseState): void {
  state.clause.tokens.forEach((token, position) => {
    if (isDish(token)) {
      const canBeIncidental = binding.mentions.length > 0 || token.match === 'unknown';
      if (!canBeIncidental || !isIncidentalFood(state.clause, position, token)) addMention(binding, state, token);
    } else if (token.type === 'variant') {
      bindVariant(binding, state, token, position);
    } else if (isQuantity(token)) {
      // After one dish without a quantity, "총 3개" is that dish's quantity.
      const isTotal =
        token.scope === 'total' && (binding.mentions.length > 1 || Boolean(binding.mentions[0]?.quantity));
      if (isTotal) binding.totals.push(token);
      else bindQuantity(binding, state, token, position);
    }
  });
}

/** Pairs the dishes in the ordering clauses with their sizes and quantities. */
export function bindQuantities(clauses: Clause[]): Binding {
  const binding: Binding = { mentions: [], unboundQuantities: [], totals: [] };
  const hasHeadCount = clauses.some((clause) => HEAD_COUNT.test(clause.text));
  const remarkDishes: DishToken[] = [];
  for (const clause of clauses) {
    const intent = classifyClause(clause);
    const dishes = clause.tokens.filter(isDish);
    if (intent === 'remark') {
      for (const dish of dishes) remarkDishes.push(dish);
      continue;
    }
    const state: ClauseState = {
      clause,
      isIntentUnclear: intent === 'unclear',
      isAmountVague: hasHeadCount || VAGUE_AMOUNT.test(clause.text),
      leadingQuantity: null,
      leadingVariants: [],
    };
    // "잡채 맛있어서 또 2개 주문해요" counts the only dish that the message has named.
    const topic = remarkDishes.length === 1 && binding.mentions.length === 0 ? remarkDishes[0] : undefined;
    if (topic && dishes.length === 0 && REQUEST.test(clause.text)) addMention(binding, state, topic);
    bindClause(binding, state);
  }
  return binding;
}
