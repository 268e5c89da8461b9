import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/lib/auth/hooks';
import { useParsedThread } from '@/lib/pasteOrders/useParsedThread';
import { useSaveEntries } from '@/lib/pasteOrders/useSaveEntries';

import { ProgressStep } from './ProgressStep';
import { ReviewStep, type ReviewStepProps } from './ReviewStep';

type ThreadReviewProps = Omit<ReviewStepProps, 'thread' | 'onSave'>;

/** Shows progress instead of the drafts during a save too, so that they are not recomputed after each order. */
export function ThreadReview(props: ThreadReviewProps): ReactElement {
  const { review, menu, onUpdate } = props;
  const { t } = useTranslation('pasteOrders');
  const { store } = useMembership();
  const parsing = useParsedThread(review, menu, store.name);
  const saving = useSaveEntries(review, onUpdate);

  if (saving.progress) return <ProgressStep date={review.date} label={t('save.progress')} progress={saving.progress} />;
  if (!parsing.thread)
    return <ProgressStep date={review.date} label={t('text.progress')} progress={parsing.progress} />;
  return <ReviewStep {...props} thread={parsing.thread} onSave={saving.saveOrders} />;
}
