import { LIMITS } from '../../validation/limits';
import { CATEGORY_LABEL, FRAMED_LABEL, NON_CATEGORY_HEADING, NOTICE_LINE, SENTENCE } from '../vocabulary/post';
import { isGroupHeading } from './itemNames';
import { LINE_MARKERS, readMarkedText } from './postFormat';
import type { PostItems } from './readPostItems';
import { readPostLine } from './readPostLine';

/** A null category ends the previous one. A heading with a price covers only the items at that price. */
type Heading = { lineIndex: number; category: string | null; price?: number };

const MAX_HEADING_LENGTH = 16;

function listOwnHeadings(lines: string[]): Heading[] {
  return lines.flatMap((line, lineIndex) => {
    const category = readMarkedText(line, LINE_MARKERS.category);
    return category && category.length <= LIMITS.nameLength ? { lineIndex, category } : [];
  });
}

function readHeading(line: string, lineIndex: number, { usedLineIndexes }: PostItems): Heading | null {
  const { pricedLabels, trailingLabel } = readPostLine(line);
  const hasPrice = pricedLabels.length > 0;
  // A used line without a price is a description, and an unused line with one is a fee or a bundle.
  if (hasPrice !== usedLineIndexes.has(lineIndex) || NOTICE_LINE.test(line) || SENTENCE.test(line)) return null;

  const label = pricedLabels[0]?.label || trailingLabel;
  if (!isGroupHeading(label) && !CATEGORY_LABEL.test(label) && !FRAMED_LABEL.test(line)) return null;
  const isPriceTier = hasPrice && label === '반찬';
  const isCategory =
    label !== '' && label.length <= MAX_HEADING_LENGTH && !isPriceTier && !NON_CATEGORY_HEADING.test(label);
  if (isCategory) return { lineIndex, category: label.replace(/^오늘의? /, ''), price: pricedLabels[0]?.price };
  // A bare price may belong to the dish above it.
  return hasPrice && label === '' ? null : { lineIndex, category: null };
}

/** A heading is the last line with text above an item. A single one that is not a known heading may be the shop's name. */
function listFreeTextHeadings(lines: string[], postItems: PostItems): Heading[] {
  const itemLineIndexes = new Set(postItems.itemLineIndexes);
  const textLines = [...lines.entries()].filter(([, line]) => /[가-힣a-z]/i.test(line));
  const headings = textLines.flatMap(([lineIndex, line], index) => {
    const [nextLineIndex = -1] = textLines[index + 1] ?? [];
    const isAboveItem = itemLineIndexes.has(nextLineIndex) && !itemLineIndexes.has(lineIndex);
    return (isAboveItem && readHeading(line, lineIndex, postItems)) || [];
  });
  return headings.length > 1 ? headings : headings.filter(({ category }) => category && isGroupHeading(category));
}

/** Gives each item the heading above it as its category, and marks those headings as used. */
export function applyCategories(postItems: PostItems, lines: string[], isOwnFormat: boolean): void {
  const headings = isOwnFormat ? listOwnHeadings(lines) : listFreeTextHeadings(lines, postItems);
  const headingsByLine = new Array<Heading | undefined>(lines.length);
  for (const [index, heading] of headings.entries()) {
    headingsByLine.fill(heading, heading.lineIndex + 1, headings[index + 1]?.lineIndex);
    if (heading.category) postItems.usedLineIndexes.add(heading.lineIndex);
  }
  for (const [itemIndex, item] of postItems.items.entries()) {
    const { category, price = item.price } = headingsByLine[postItems.itemLineIndexes[itemIndex] ?? 0] ?? {};
    if (category && price === item.price) item.category = category;
  }
}
