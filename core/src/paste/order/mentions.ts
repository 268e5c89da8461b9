import type { Span } from '../text/patterns';
import { isDish, isLineToken, isQuantity } from './tokens';
import type { Clause, DishToken, QuantityToken, Token, VariantToken } from './types';

/** One dish of a message. The span covers the dish, its variants and its own quantity. */
export type Mention = Span & {
  dish: DishToken;
  variants: VariantToken[];
  quantity: QuantityToken | null;
  clause: Clause;
};

export type MentionList = {
  mentions: Mention[];
  /** Quantities and variants that belong to no dish. */
  unboundTokens: Token[];
  /** "총 5개", which must equal the sum of the lines. */
  totals: QuantityToken[];
};

function createMention(dish: DishToken, clause: Clause, { start, end }: Span = dish): Mention {
  return { dish, variants: [], quantity: null, clause, start, end };
}

function attachToken(mention: Mention, token: QuantityToken | VariantToken): void {
  if (isQuantity(token)) mention.quantity = token;
  else mention.variants.push(token);
  mention.start = Math.min(mention.start, token.start);
  mention.end = Math.max(mention.end, token.end);
}

/** Gives the quantity of "잡채, 멸치 2개씩" to each preceding dish that has none. */
function distributeQuantity(mentions: Mention[], quantity: QuantityToken): void {
  for (let index = mentions.length - 2; index >= 0; index--) {
    const mention = mentions[index];
    if (!mention || mention.quantity) return;
    mention.quantity = quantity;
  }
}

function hasVariant({ relatedItems }: DishToken, { key }: VariantToken): boolean {
  return relatedItems.some(({ variants }) => variants.includes(key));
}

function readClause(list: MentionList, clause: Clause): void {
  const { mentions, unboundTokens, totals } = list;
  const tokens = clause.tokens.filter(isLineToken);
  // "2 japchae, 1 kimchi" puts each quantity before its dish.
  const isQuantityFirst = isQuantity(tokens[0]) && !isQuantity(tokens.at(-1));
  let leadingTokens: (QuantityToken | VariantToken)[] = [];

  tokens.forEach((token, index) => {
    const [current, next] = [mentions.at(-1), tokens[index + 1]];
    const uncounted = current?.quantity === null ? current : undefined;
    if (isDish(token)) {
      const mention = createMention(token, clause);
      for (const leadingToken of leadingTokens) attachToken(mention, leadingToken);
      leadingTokens = [];
      mentions.push(mention);
    } else if (!isQuantity(token)) {
      if (isDish(next) && !(uncounted && hasVariant(uncounted.dish, token))) leadingTokens.push(token);
      // "제육 대 1 소 2" orders a second size of the same dish.
      else if (current?.quantity && isQuantity(next))
        mentions.push({ ...createMention(current.dish, clause, token), variants: [token] });
      else if (current) attachToken(current, token);
      else unboundTokens.push(token);
    } else if (token.scope === 'total' && !(uncounted && mentions.length === 1)) {
      totals.push(token);
    } else if (isQuantityFirst && !leadingTokens.some(isQuantity)) {
      leadingTokens.push(token);
    } else if (uncounted) {
      attachToken(uncounted, token);
      if (token.scope === 'each') distributeQuantity(mentions, token);
    } else {
      unboundTokens.push(token);
    }
  });
  unboundTokens.push(...leadingTokens);
}

/** Pairs the dishes of `clauses` with their sizes and quantities. A quantity may follow its dish in a later clause. */
export function readMentions(clauses: Clause[]): MentionList {
  const list: MentionList = { mentions: [], unboundTokens: [], totals: [] };
  for (const clause of clauses) readClause(list, clause);
  return list;
}
