import type { ReactElement } from 'react';

import { useErrorMessage } from '@/lib/api/useErrorMessage';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export type LoadStateProps = { error: unknown; onRetry: () => void };

/** Rendered instead of data that is not loaded: a spinner or, after a failure, `error` with a Retry button. */
export function LoadState({ error, onRetry }: LoadStateProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  return error ? <ErrorState message={getErrorMessage(error)} onRetry={onRetry} /> : <LoadingState />;
}
