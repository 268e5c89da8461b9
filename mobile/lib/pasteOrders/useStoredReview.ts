import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataLayer } from '@/lib/auth/contexts';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { StorageError } from '@/lib/storage/keyValueStorage';
import { showToast } from '@/lib/toast/showToast';

import type { PasteReview } from './pasteReview';
import { readReviews, writeReviews } from './reviewStorage';

export type StoreReview = (review: PasteReview) => void;

type StoredReviewResult = {
  /** The review as it was when the screen opened. Undefined until it has been read, and null when there is none. */
  initialReview: PasteReview | null | undefined;
  readError: Error | null;
  readReview: () => void;
  storeReview: StoreReview;
};

/** Reads and writes the review of one date. */
export function useStoredReview(date: string): StoredReviewResult {
  const { t } = useTranslation('pasteOrders');
  const { session } = useDataLayer();
  const memberId = useMembership().member.id;
  const [reviews, setReviews] = useState<PasteReview[]>();
  const [readError, setReadError] = useState<Error | null>(null);

  const readReview = useCallback(() => {
    readReviews(AsyncStorage, memberId, getCurrentTime().toISOString()).then(setReviews, (cause: unknown) =>
      setReadError(new StorageError(cause)),
    );
  }, [memberId]);
  useEffect(() => readReview(), [readReview]);

  const storeReview = useCallback<StoreReview>(
    (review) => {
      // The screen is still mounted for a moment after a sign-out has cleared the storage.
      if (!reviews || session.getToken() === null) return;
      const otherReviews = reviews.filter((otherReview) => otherReview.date !== date);
      writeReviews(AsyncStorage, memberId, [review, ...otherReviews]).catch(() =>
        showToast(t('error.notStored'), { tone: 'warning' }),
      );
    },
    [reviews, session, date, memberId, t],
  );

  const initialReview = reviews && (reviews.find((review) => review.date === date) ?? null);
  return { initialReview, readError, readReview, storeReview };
}
