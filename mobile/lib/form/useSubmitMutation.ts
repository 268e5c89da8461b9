import type { MutationInput } from '@chanjang/core';
import { useState } from 'react';

import { useEnqueueMutation } from '@/lib/sync/hooks';

type MutationSubmission = {
  /** Resolves to true when the input is applied or saved offline, and to false when it is rejected. */
  submitMutation: (input: MutationInput | MutationInput[]) => Promise<boolean>;
  /** The error of the last submission, for an ErrorNotice; null unless it was rejected. */
  submitError: unknown;
};

export function useSubmitMutation(): MutationSubmission {
  const enqueueMutation = useEnqueueMutation();
  const [submitError, setSubmitError] = useState<unknown>(null);

  async function submitMutation(input: MutationInput | MutationInput[]): Promise<boolean> {
    setSubmitError(null);
    const result = await enqueueMutation(input);
    if (result.status === 'rejected') setSubmitError(result.error);
    return result.status !== 'rejected';
  }

  return { submitMutation, submitError };
}
