import { addDaysToTimestamp, toBusinessDate } from '@chanjang/core';
import { z } from 'zod';

import { countBytes, parseStoredValue, type KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { STORE_DATA_KEYS } from '@/lib/storage/storeDataKeys';

import type { PasteReview } from './pasteReview';

const FORMAT_VERSION = 1;
const MAX_AGE_DAYS = 14;
/** Android holds about 2 MB in a row. One thread of the maximum length takes up to 600 KB. */
const BUDGET_BYTES = 700_000;

const storedReviewsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  memberId: z.string(),
  reviews: z.array(z.custom<PasteReview>(Boolean)),
});

/** Returns the member's reviews whose paste or date is at most MAX_AGE_DAYS before `now`. */
export async function readReviews(storage: KeyValueStorage, memberId: string, now: string): Promise<PasteReview[]> {
  const storedValue = parseStoredValue(await storage.getItem(STORE_DATA_KEYS.pasteReviews), storedReviewsSchema);
  if (storedValue?.memberId !== memberId) return [];
  const oldestTimestamp = addDaysToTimestamp(now, -MAX_AGE_DAYS);
  return storedValue.reviews.filter(
    ({ pastedAt, date }) => pastedAt >= oldestTimestamp || date > toBusinessDate(oldestTimestamp),
  );
}

function selectWithinBudget(reviews: PasteReview[]): PasteReview[] {
  const selectedReviews: PasteReview[] = [];
  let remainingBytes = BUDGET_BYTES - '[]'.length;
  for (const review of reviews) {
    const byteCount = countBytes(JSON.stringify(review)) + ','.length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    selectedReviews.push(review);
  }
  return selectedReviews;
}

/** Stores the `candidates`, given in order of priority, that fit the budget. */
export async function writeReviews(
  storage: KeyValueStorage,
  memberId: string,
  candidates: PasteReview[],
): Promise<void> {
  const reviews = selectWithinBudget(candidates);
  await storage.multiSet([
    [STORE_DATA_KEYS.pasteReviews, JSON.stringify({ version: FORMAT_VERSION, memberId, reviews })],
  ]);
}
