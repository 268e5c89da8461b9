import { sumLineQty } from '../../order/lines';
import { LIMITS } from '../../validation/limits';
import { matchAt } from '../text/patterns';
import { isDifferentDish } from '../vocabulary/food';
import type { Mention, MentionList } from './mentions';
import type { MenuIndex } from './menuIndex';
import { listLikelyQtys } from './readQuantity';
import { findSimilarItems } from './similarItems';
import { createIssue, hasToken } from './tokens';
import type { DishToken, IndexedItem, OrderIssue, ParsedLine, QuantityToken, VariantToken } from './types';

/** Units that count pieces or servings, of which one pack may hold several. */
const PIECE_UNIT = /^(?:인분|마리|포기|조각|토막|덩이|덩어리|박스|상자|묶음|[알장쪽판모단]|pcs?|servings?)$/;
/** From this count on, "동그랑땡 20개" more likely counts pieces than packs. */
const MIN_PIECE_COUNT = 10;
const PIECE_DISH =
  /메추리알|(?:계란|달걀|새우|전복)장|(?:동그랑땡|만두|완자|떡갈비|튀김|꼬치|전병|말이|전|dumplings?)$/;
/** After a dish without a quantity, these refer to some other amount than one: "잡채 다 주세요", "잡채만 주세요". */
const OPEN_AMOUNT = /[만은는]| ?(?:다|더|모두)(?![가-힣])/y;

/** Returns the items that have every variant of the mention, among all sizes of its dish. */
export function selectItems(
  { dish, variants }: { dish: Pick<DishToken, 'items' | 'relatedItems'>; variants: VariantToken[] },
  index: MenuIndex,
): IndexedItem[] {
  if (variants.length === 0) return dish.items;
  const hasVariants = (item: IndexedItem): boolean => variants.every(({ key }) => item.variants.includes(key));
  const baseNames = new Set(dish.items.map((item) => item.baseName));
  const sizedItems = index.items.filter((item) => baseNames.has(item.baseName) && hasVariants(item));
  return sizedItems.length > 0 ? sizedItems : dish.relatedItems.filter(hasVariants);
}

/** Returns the likely number of packs when `quantity` may count pieces: 2 for "만두 20개" and the item "만두 10개". */
function estimatePackCount({ qty, unit }: QuantityToken, item: IndexedItem): number | null {
  if (qty === null) return null;
  const packSize = parseInt(item.variants.find((variant) => unit !== '' && variant.includes(unit)) ?? '', 10);
  if (packSize === 1) return null;
  if (PIECE_UNIT.test(unit) || qty >= packSize) return packSize > 1 ? Math.ceil(qty / packSize) : 1;
  return qty >= MIN_PIECE_COUNT && /^개?$/.test(unit) && PIECE_DISH.test(item.baseName) ? 1 : null;
}

function listChoices(items: IndexedItem[], qtys: number[]): ParsedLine[] {
  return items.flatMap(({ id }) => [...new Set(qtys)].map((qty) => ({ menuItemId: id, qty })));
}

function resolveMention(mention: Mention, index: MenuIndex): ParsedLine | OrderIssue {
  const { dish, quantity } = mention;
  const qtys = quantity ? listLikelyQtys(quantity) : [1];
  if (dish.match === 'unknown') {
    const similarItems = dish.items.length > 0 ? dish.items : findSimilarItems(index, dish.text);
    return { ...createIssue('unknownItem', mention, listChoices(similarItems, qtys)), aliasCandidate: dish.text };
  }

  const items = selectItems(mention, index);
  const [item] = items;
  if (!item) return createIssue('unclearQty', mention, listChoices(dish.items, qtys));
  const isOtherDish = dish.match === 'partial' && isDifferentDish(dish.text, item.baseName);
  if (items.length > 1 || isOtherDish) {
    const issue = createIssue('ambiguousItem', mention, listChoices(items, qtys));
    const isOnlySizeUnclear = !isOtherDish && items.every(({ baseName }) => baseName === item.baseName);
    return dish.match === 'exact' || isOnlySizeUnclear ? issue : { ...issue, aliasCandidate: dish.text };
  }
  if (!quantity) return { menuItemId: item.id, qty: 1 };

  const packCount = estimatePackCount(quantity, item);
  if (quantity.qty !== null && packCount === null) return { menuItemId: item.id, qty: quantity.qty };
  return createIssue('unclearQty', mention, listChoices(items, packCount === null ? qtys : [packCount, ...qtys]));
}

/**
 * Returns true when the form of the list leaves the quantity of `mention` open. "잡채랑 멸치 2개" may mean two of each,
 * and the numbers of "1 잡채 2 멸치" may number the list. Only "잡채 2개랑 멸치볶음 주세요" plainly means one.
 */
function isQtyAmbiguous(
  { dish, quantity, clause }: Mention,
  next: Mention | undefined,
  hasQuantities: boolean,
): boolean {
  if (quantity) return quantity.start < dish.start && quantity.unit === '' && !/^[a-z]/.test(dish.text);
  if (matchAt(OPEN_AMOUNT, clause.text, dish.end - clause.start)) return true;
  return hasQuantities && !(dish.match === 'exact' && next?.clause !== clause && hasToken(clause, 'request'));
}

/** Turns each mention into either an order line or an issue. */
export function buildLines(
  { mentions, unboundTokens, totals }: MentionList,
  index: MenuIndex,
): { lines: ParsedLine[]; issues: OrderIssue[] } {
  const linesByItemId = new Map<string, ParsedLine>();
  const issues = unboundTokens.map((token) => createIssue('unclearQty', token));
  const hasQuantities = mentions.some(({ quantity }) => quantity !== null);

  mentions.forEach((mention, mentionIndex) => {
    const next = mentions[mentionIndex + 1];
    const resolution = resolveMention(mention, index);
    if ('reason' in resolution) {
      issues.push(resolution);
    } else if (linesByItemId.has(resolution.menuItemId) || linesByItemId.size === LIMITS.linesPerOrder) {
      // A dish that is named again without a quantity is the subject of a note: "잡채는 덜 달게".
      const isSubject = linesByItemId.has(resolution.menuItemId) && !mention.quantity;
      if (!isSubject) issues.push(createIssue('unclearQty', mention, [resolution]));
    } else if (isQtyAmbiguous(mention, next, hasQuantities)) {
      const qtys = [resolution.qty, next?.quantity?.qty ?? 1];
      issues.push(createIssue('unclearQty', mention, listChoices(selectItems(mention, index), qtys)));
    } else {
      linesByItemId.set(resolution.menuItemId, resolution);
    }
  });

  const lines = [...linesByItemId.values()];
  const totalQty = sumLineQty(lines);
  const wrongTotal = totals.find(({ qty, unit }) => qty !== totalQty || !/^[개팩통]?$/.test(unit));
  if (wrongTotal && issues.length === 0) issues.push(createIssue('unclearQty', wrongTotal));
  return { lines, issues };
}
