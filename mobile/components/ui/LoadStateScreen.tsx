import type { ReactElement } from 'react';

import { LoadState, type LoadStateProps } from './LoadState';
import { Screen } from './Screen';

type LoadStateScreenProps = LoadStateProps & { title: string };

export function LoadStateScreen({ title, error, onRetry }: LoadStateScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <LoadState error={error} onRetry={onRetry} />
    </Screen>
  );
}
