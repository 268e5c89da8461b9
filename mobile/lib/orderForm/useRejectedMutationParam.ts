import type { Mutation } from '@chanjang/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSyncEngine } from '@/lib/sync/contexts';

/** Returns the mutation that the route's `rejectedMutationId` named when the screen opened. */
export function useRejectedMutationParam(): Mutation | undefined {
  const { rejectedMutationId } = useLocalSearchParams();
  const { queue } = useSyncEngine();
  const [rejection] = useState(() =>
    queue.store.getState().rejected.find(({ mutation }) => mutation.id === rejectedMutationId),
  );
  return rejection?.mutation;
}
