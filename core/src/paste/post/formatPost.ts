import { formatBusinessDate, formatDateTime } from '../../date/formatDate';
import { groupByCategory } from '../../dish/groupByCategory';
import type { Dish } from '../../dish/schemas';
import { formatNumber, formatWon, type Locale } from '../../locale/locale';
import { formatBundleOffer } from '../../menu/bundleOffer';
import { removeBundleItems } from '../../menu/bundles';
import { getClosingTime } from '../../menu/schedule';
import type { Menu, MenuItem } from '../../menu/schemas';
import { calculateAvailableQty, getEffectiveClosingQty, isSoldOut } from '../../menu/stock';
import { getUnitPrice } from '../../order/pricing';
import { AVAILABILITY_HEADLINES, LINE_MARKERS, LINK_LABELS, ORIGIN_LABELS, PRICE_SEPARATOR } from './postFormat';

export type PostInput = {
  menu: Menu;
  storeName: string;
  url: string;
  locale: Locale;
  /** In the order of the store. */
  categories: string[];
  dishesByItemId: Record<string, Pick<Dish, 'category' | 'origin'> | undefined>;
};

const POST_TEXTS = {
  en: {
    menu: 'menu',
    allSoldOut: 'Everything is sold out. Thank you!',
    soldOut: 'Sold out',
    start: 'Ordering opens',
    cutoff: 'Order by',
    fulfilmentDate: 'Pickup and delivery on',
    formatLimit: (qty: string): string => `limited to ${qty}`,
    formatRemaining: (qty: string): string => `${qty} left`,
  },
  ko: {
    menu: '메뉴',
    allSoldOut: '모두 품절되었어요. 감사합니다!',
    soldOut: '품절',
    start: '주문 시작',
    cutoff: '주문 마감',
    fulfilmentDate: '픽업·배달',
    formatLimit: (qty: string): string => `${qty}개 한정`,
    formatRemaining: (qty: string): string => `${qty}개 남음`,
  },
};

function markLines(marker: string, text: string | null): string[] {
  const lines = (text ?? '').split('\n').filter((line) => line.trim() !== '');
  return lines.map((line) => `${marker} ${line}`);
}

function formatTitle({ menu, storeName, locale }: PostInput): string {
  const subject =
    menu.kind === 'day' ? `${formatBusinessDate(menu.date, locale)} ${POST_TEXTS[locale].menu}` : menu.title;
  return `${LINE_MARKERS.title} ${storeName} · ${subject}`;
}

function formatItem(item: MenuItem, itemIndex: number, locale: Locale): string {
  const unitPrice = getUnitPrice(item);
  const originalPrice = unitPrice === item.price ? '' : `${formatWon(item.price, locale)} → `;
  return `${itemIndex + 1}. ${item.name}${PRICE_SEPARATOR}${originalPrice}${formatWon(unitPrice, locale)}`;
}

function formatBundles({ menu, locale }: PostInput, isOmitted: (item: MenuItem) => boolean): string[] {
  const omittedItemIds = menu.items.filter(isOmitted).map(({ id }) => id);
  return removeBundleItems(menu.bundles, omittedItemIds).map(
    (bundle) => `${LINE_MARKERS.bundle} ${formatBundleOffer(bundle, menu.items, locale)}`,
  );
}

function formatFooter({ menu, url, locale }: PostInput): string[] {
  const texts = POST_TEXTS[locale];
  const startsAt = menu.kind === 'sale' ? menu.startsAt : null;
  const closesAt = getClosingTime(menu);
  const fulfilmentDate = menu.kind === 'sale' ? menu.fulfilmentDate : null;
  return [
    ...markLines(LINE_MARKERS.schedule, startsAt && `${texts.start} ${formatDateTime(startsAt, locale)}`),
    ...markLines(LINE_MARKERS.schedule, closesAt && `${texts.cutoff} ${formatDateTime(closesAt, locale)}`),
    ...markLines(
      LINE_MARKERS.schedule,
      fulfilmentDate && `${texts.fulfilmentDate} ${formatBusinessDate(fulfilmentDate, locale)}`,
    ),
    `${LINE_MARKERS.link} ${LINK_LABELS[locale]}: ${url}`,
  ];
}

function joinSections(sections: string[][]): string {
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/**
 * Returns a section for each category. An item keeps its index in the menu, which is the number that customers order by.
 * Items without a category come first, where no heading applies to them.
 */
function formatItemSections(
  { menu, categories, dishesByItemId }: PostInput,
  formatLines: (item: MenuItem, itemIndex: number) => string[],
): string[][] {
  const entries = menu.items
    .map((item, itemIndex) => ({ lines: formatLines(item, itemIndex), category: dishesByItemId[item.id]?.category }))
    .filter(({ lines }) => lines.length > 0);
  return groupByCategory(entries, categories, ({ category }) => category)
    .sort((first, second) => Number(first.category !== null) - Number(second.category !== null))
    .map((group) => [
      ...markLines(LINE_MARKERS.category, group.category),
      ...group.entries.flatMap(({ lines }) => lines),
    ]);
}

/** parseMenuPost reads the result back to the same items, bundles, notice and cutoff. */
export function formatMenuPost(input: PostInput): string {
  const { menu, locale } = input;
  const texts = POST_TEXTS[locale];
  const itemSections = formatItemSections(input, (item, itemIndex) => {
    if (item.hiddenReason) return [];
    const closingQty = getEffectiveClosingQty(item);
    const limit = closingQty === null ? '' : ` (${texts.formatLimit(formatNumber(closingQty))})`;
    const soldOutMark = isSoldOut(item) ? ` [${texts.soldOut}]` : '';
    const origin = input.dishesByItemId[item.id]?.origin ?? null;
    return [
      formatItem(item, itemIndex, locale) + limit + soldOutMark,
      ...markLines(LINE_MARKERS.description, item.description),
      ...markLines(LINE_MARKERS.origin, origin && `${ORIGIN_LABELS[locale]}: ${origin}`),
    ];
  });
  return joinSections([
    [formatTitle(input)],
    ...itemSections,
    formatBundles(input, (item) => item.hiddenReason !== null),
    markLines(LINE_MARKERS.notice, menu.notice),
    formatFooter(input),
  ]);
}

/** Omits sold-out and hidden items. The others keep their numbers from the menu post, so "3번" still means the same item. */
export function formatAvailabilityPost(input: PostInput): string {
  const { locale } = input;
  const texts = POST_TEXTS[locale];
  const itemSections = formatItemSections(input, (item, itemIndex) => {
    const availableQty = calculateAvailableQty(item);
    if (item.hiddenReason || availableQty === 0) return [];
    const remaining = availableQty === null ? '' : ` (${texts.formatRemaining(formatNumber(availableQty))})`;
    return [formatItem(item, itemIndex, locale) + remaining];
  });
  const headline = `${LINE_MARKERS.notice} ${itemSections.length > 0 ? AVAILABILITY_HEADLINES[locale] : texts.allSoldOut}`;
  const bundleLines = formatBundles(input, (item) => item.hiddenReason !== null || calculateAvailableQty(item) === 0);
  return joinSections([[formatTitle(input), headline], ...itemSections, bundleLines, formatFooter(input)]);
}
