import type { MenuItem } from '../menu/schemas';
import { LIMITS } from '../validation/limits';
import { toComparisonKey } from '../validation/normalizeText';
import type { Dish } from './schemas';

const UNIT = 'kg|g|ml|l|키로|그램|리터|인분|인용|인|개입|개|마리|포기|팩|장|줄|구';
/** The sizes that may follow a name directly. A Hangul syllable may not: 순대 and 채소 end in none. */
const ATTACHED_SIZE = `特?[大中小]|\\d{1,4}(?:[.,/~-]\\d{1,3})? ?(?:${UNIT})`;
const SIZE_WORD =
  '특?[대중소]자?|특|곱[빼배]기|보통|미니|라지|스몰|[반한] ?(?:마리|포기|판)|small|medium|large|regular|xl|[sml]';
const SIZE = `(?:${ATTACHED_SIZE}|${SIZE_WORD})(?: ?사이즈)?`;
const SIZE_SUFFIX = new RegExp(
  `(?<=\\S)(?: ?[(（[] ?${SIZE} ?[)）\\]]|[ /_-]+${SIZE}|(?<=[가-힣])(?:${ATTACHED_SIZE}))$`,
  'i',
);

const HANGUL_BY_HANJA: Record<string, string> = { 特: '특', 大: '대', 中: '중', 小: '소' };

function normalizeSizeLabel(text: string): string {
  return text
    .replace(/^[ /_(（[-]+|자?(?: ?사이즈)?[ )）\]]*$/g, '')
    .replace(/[特大中小]/g, (hanja) => HANGUL_BY_HANJA[hanja] ?? hanja);
}

/** Returns a key that is equal for spellings of one size, such as 대, 대자 and 大. */
export function toSizeKey(sizeLabel: string | null): string | null {
  return sizeLabel && toComparisonKey(normalizeSizeLabel(sizeLabel));
}

/** Splits "제육볶음(소)", "제육볶음 大" or "배추김치1kg" into the name of the dish and its size. */
export function splitItemName(itemName: string): { dishName: string; nameSuffix: string; sizeLabel: string | null } {
  const [nameSuffix] = SIZE_SUFFIX.exec(itemName) ?? [];
  if (!nameSuffix) return { dishName: itemName, nameSuffix: '', sizeLabel: null };
  return { dishName: itemName.slice(0, -nameSuffix.length), nameSuffix, sizeLabel: normalizeSizeLabel(nameSuffix) };
}

export type DishItem = Pick<MenuItem, 'sizeLabel' | 'name' | 'description' | 'price' | 'closingQty'> & {
  dishId: string;
};

/** Returns the values of the menu items that offer `dish`: one for each size. */
export function listDishItems(dish: Dish): DishItem[] {
  const { id: dishId, name, description, price, closingQty } = dish;
  const plainItem = { dishId, sizeLabel: null, name, description, price, closingQty };
  const sizeItems = dish.sizes.map((size) => ({
    ...plainItem,
    sizeLabel: size.label,
    name: name.slice(0, LIMITS.nameLength - size.nameSuffix.length) + size.nameSuffix,
    price: size.price,
    closingQty: size.closingQty,
  }));
  return sizeItems.length === 0 || dish.isSoldWithoutSize ? [plainItem, ...sizeItems] : sizeItems;
}
