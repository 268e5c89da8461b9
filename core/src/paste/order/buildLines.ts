import { sumLineQty } from '../../order/lines';
import { LIMITS } from '../../validation/limits';
import { isDifferentDish } from '../vocabulary/food';
import type { Binding, Mention } from './bindQuantities';
import type { MenuIndex } from './menuIndex';
import { findSimilarItems } from './similarItems';
import { createIssue } from './tokens';
import type { IndexedItem, OrderIssue, ParsedLine } from './types';

/** Returns the items that have every variant of the mention, among all sizes of its dish. */
function selectItems({ dish, variants }: Mention, index: MenuIndex): IndexedItem[] {
  if (variants.length === 0) return dish.items;
  const hasVariants = (item: IndexedItem): boolean => variants.every(({ key }) => item.variants.includes(key));
  const baseNames = new Set(dish.items.map((item) => item.baseName));
  const sizedItems = index.items.filter((item) => baseNames.has(item.baseName) && hasVariants(item));
  return sizedItems.length > 0 ? sizedItems : dish.relatedItems.filter(hasVariants);
}

/** "만두 20개" may mean two packs of the item "만두 10개". */
function isPieceCount({ quantity }: Mention, item: IndexedItem): boolean {
  if (!quantity?.unit || quantity.qty === null) return false;
  const { qty, unit } = quantity;
  return item.variants.some((variant) => {
    const packSize = parseInt(variant, 10);
    return variant.includes(unit) && packSize > 1 && qty >= packSize;
  });
}

function resolveMention(mention: Mention, index: MenuIndex): ParsedLine | OrderIssue {
  const { dish, quantity } = mention;
  const defaultQty = mention.isAmountVague ? null : 1;
  const qty = quantity ? quantity.qty : defaultQty;
  if (dish.match === 'unknown') {
    return createIssue(
      'unknownItem',
      mention,
      dish.items.length > 0 ? dish.items : findSimilarItems(index, dish.text),
      qty,
    );
  }

  const items = selectItems(mention, index);
  const [item] = items;
  if (!item) return createIssue('unclearQty', mention, dish.items, quantity?.qty);
  const isOtherDish = dish.match === 'partial' && isDifferentDish(dish.text, item.baseName);
  if (items.length > 1 || isOtherDish) return createIssue('ambiguousItem', mention, items, qty);
  if (qty === null || isPieceCount(mention, item)) return createIssue('unclearQty', mention, items);
  if (mention.isIntentUnclear) return createIssue('unclearIntent', mention, items, qty);
  return { menuItemId: item.id, qty };
}

/** Turns each mention into either an order line or an issue. */
export function buildLines(binding: Binding, index: MenuIndex): { lines: ParsedLine[]; issues: OrderIssue[] } {
  const linesByItemId = new Map<string, ParsedLine>();
  const countedItemIds = new Set<string>();
  const issues = binding.unboundQuantities.map((quantity) => createIssue('unclearQty', quantity, [], quantity.qty));

  for (const mention of binding.mentions) {
    // A dish that is named again without a quantity is the subject of a request: "잡채는 덜 달게".
    const isRepeated = mention.variants.length === 0 && mention.dish.items.some(({ id }) => linesByItemId.has(id));
    if (isRepeated && !mention.quantity && mention.dish.items.length === 1) continue;

    const resolution = resolveMention(mention, index);
    if ('reason' in resolution) {
      issues.push(resolution);
    } else if (countedItemIds.has(resolution.menuItemId) || linesByItemId.size === LIMITS.linesPerOrder) {
      issues.push({
        ...createIssue('unclearQty', mention, [], resolution.qty),
        candidateItemIds: [resolution.menuItemId],
      });
    } else {
      linesByItemId.set(resolution.menuItemId, resolution);
      if (mention.quantity) countedItemIds.add(resolution.menuItemId);
    }
  }

  const lines = [...linesByItemId.values()];
  const totalQty = sumLineQty(lines);
  const wrongTotal = binding.totals.find((total) => total.qty !== totalQty);
  if (wrongTotal && issues.length === 0) issues.push(createIssue('unclearQty', wrongTotal));
  return { lines, issues };
}
