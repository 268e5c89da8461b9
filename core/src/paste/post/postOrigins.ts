import { splitItemName } from '../../dish/sizes';
import { LIMITS } from '../../validation/limits';
import { toComparisonKey } from '../../validation/normalizeText';
import { ORIGIN_COUNTRY, ORIGIN_LABEL, SENTENCE } from '../vocabulary/post';
import { findPrices } from './findPrices';
import { cleanLabel, hasFoodWord } from './itemNames';
import type { ParsedMenuItem } from './postFormat';

/** "제육볶음(돼지고기: 국내산)", or "제육볶음: 돼지고기 국내산" on a line of its own. */
const NAMED_ORIGINS = [/([^,/()]{1,80})\(([^()]+)\)/g, /^([^:()]{2,80}?)(?::| - )(.+)$/g];

/**
 * Returns the indexes of an origin note for the whole post: its only line with the label 원산지 when no dish with a
 * price follows, and the lines of origins below that.
 */
export function listOriginNoteIndexes(lines: string[]): Set<number> {
  const labelIndex = lines.findIndex((line) => ORIGIN_LABEL.test(line));
  const lastLines = labelIndex === -1 ? [] : lines.slice(labelIndex);
  if (lastLines.some((line) => hasFoodWord(line) && findPrices(line).length > 0)) return new Set();
  const endOffset = lastLines.findIndex((line, offset) => offset > 0 && !ORIGIN_COUNTRY.test(line));
  return new Set(lastLines.slice(0, endOffset === -1 ? undefined : endOffset).map((_, offset) => labelIndex + offset));
}

/** A description that says more than the origin stays a description. */
function isOriginOnly(description: string): boolean {
  return !SENTENCE.test(description) && description.split(/[,/] | · /).every((part) => ORIGIN_COUNTRY.test(part));
}

function readNamedOrigins(noteLines: string[]): Map<string, string> {
  const matches = noteLines.flatMap((line) =>
    NAMED_ORIGINS.flatMap((pattern) => [...line.replace(ORIGIN_LABEL, '').matchAll(pattern)]),
  );
  return new Map(
    matches
      .map(([, name = '', origin = '']) => [toComparisonKey(cleanLabel(name)), origin.trim()] as const)
      .filter(([, origin]) => ORIGIN_COUNTRY.test(origin) && origin.length <= LIMITS.descriptionLength),
  );
}

/** Sets the origin of each item whose description states it, or that noteLines name. */
export function applyOrigins(items: ParsedMenuItem[], noteLines: string[]): void {
  const originsByName = readNamedOrigins(noteLines);
  for (const item of items) {
    const namedOrigin = originsByName.get(toComparisonKey(splitItemName(item.name).dishName));
    if (item.description && isOriginOnly(item.description)) {
      item.origin = item.description.replace(ORIGIN_LABEL, '');
      delete item.description;
    } else if (namedOrigin) {
      item.origin = namedOrigin;
    }
  }
}
