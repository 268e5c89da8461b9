import type { ReactElement } from 'react';

import { ErrorState, LoadingState } from '@/components/ui';
import { useErrorMessage } from '@/lib/api/useErrorMessage';

type DayLoadStateProps = { error: unknown; onRetry: () => void };

/** What a screen shows while `useDay` has no day. */
export function DayLoadState({ error, onRetry }: DayLoadStateProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  return error ? <ErrorState message={getErrorMessage(error)} onRetry={onRetry} /> : <LoadingState />;
}
