import type { MutationInput } from '@chanjang/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { useEnqueueMutation } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast/showToast';

type SubmitOptions = {
  /** Closes the form. It is not called after the form has unmounted, when it would close another screen or sheet. */
  onSaved: () => void;
  /** The text of a toast. */
  successMessage?: string;
  /** For a form that stays open. Any other form ignores submissions after its first successful one. */
  isRepeatable?: boolean;
};

type MutationSubmission = {
  /** Resolves to true when `input` is applied or saved offline. Ignores a call while isSubmitting. */
  submitMutation: (input: MutationInput | MutationInput[], options: SubmitOptions) => Promise<boolean>;
  isSubmitting: boolean;
  /** The rejection of the last submission, for an ErrorNotice. After an unmount, a toast shows it instead. */
  submitError: Error | null;
};

export function useSubmitMutation(): MutationSubmission {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const getErrorMessage = useErrorMessage();
  const [submitError, setSubmitError] = useState<Error | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before isSubmitting has rendered.
  const isSubmittingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function updateIsSubmitting(value: boolean): void {
    isSubmittingRef.current = value;
    setIsSubmitting(value);
  }

  function reportRejection(error: Error): void {
    if (isMountedRef.current) setSubmitError(error);
    else showToast(t('result.notSaved'), { tone: 'danger', detail: getErrorMessage(error) });
  }

  async function submitMutation(
    input: MutationInput | MutationInput[],
    { onSaved, successMessage, isRepeatable }: SubmitOptions,
  ): Promise<boolean> {
    if (isSubmittingRef.current) return false;
    updateIsSubmitting(true);
    setSubmitError(null);

    const result = await enqueueMutation(input);
    if (result.status === 'rejected') {
      updateIsSubmitting(false);
      reportRejection(result.error);
      return false;
    }

    if (isRepeatable) updateIsSubmitting(false);
    if (successMessage) showToast(successMessage);
    if (isMountedRef.current) onSaved();
    return true;
  }

  return { submitMutation, isSubmitting, submitError };
}
