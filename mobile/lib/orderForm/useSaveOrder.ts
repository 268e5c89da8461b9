import { assertValidOrder, DomainError, type Mutation, type Order, type StockShortage } from '@chanjang/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { useLocale } from '@/lib/i18n/useLocale';
import { logStorageError } from '@/lib/storage/keyValueStorage';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useDispatchMutation } from '@/lib/sync/hooks';

import { buildAddressMutation, buildSaveMutations } from './orderFormMutations';
import type { ResolvedOrderForm } from './resolveOrderForm';
import { findFieldErrors, isCustomerMissing, VALIDATED_FIELDS, type FieldErrors } from './validateOrderForm';

type SaveOrderOptions = {
  form: ResolvedOrderForm;
  hasOpenIssues: boolean;
  /** Removed from the rejected list after a successful save. */
  rejectedMutation?: Mutation;
  /** Not called when the user has left the form during the save. */
  onSaved: (order: Order) => void;
};

export type OrderSaving = {
  /** The form as it was submitted, until a rejection. Live data would count the queued order a second time. */
  submittedForm: ResolvedOrderForm | null;
  /** Until the first attempt to save, only a message that is too long to parse is reported. */
  fieldErrors: FieldErrors;
  errorMessage: string | null;
  /** Found on the device, or else reported by the server. */
  shortages: StockShortage[];
  /** False for a shortage that only the server reported, since stock can return before the next attempt. */
  isBlockedByStock: boolean;
  saveOrder: (options?: { overrideStock: true }) => Promise<void>;
};

/** `valuesKey` identifies the values that were rejected, so the error disappears when the user changes them. */
type Rejection = { error: Error; valuesKey: string };

function findOrderError(order: Order): DomainError | null {
  try {
    assertValidOrder(order);
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

export function useSaveOrder({ form, hasOpenIssues, rejectedMutation, onSaved }: SaveOrderOptions): OrderSaving {
  const { t } = useTranslation('orderForm');
  const locale = useLocale();
  const getErrorMessage = useErrorMessage();
  const { queue } = useSyncEngine();
  const dispatchMutation = useDispatchMutation();
  const [hasAttempted, setHasAttempted] = useState(false);
  const [submittedForm, setSubmittedForm] = useState<ResolvedOrderForm | null>(null);
  const [rejection, setRejection] = useState<Rejection | null>(null);
  // A second tap can arrive before submittedForm has rendered. After a successful save this stays true.
  const isSavingRef = useRef(false);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const fieldErrors = findFieldErrors(form, locale);
  const valuesKey = JSON.stringify(form.values);
  const saveError = rejection?.valuesKey === valuesKey ? rejection.error : null;
  const serverShortages = saveError instanceof ApiError ? saveError.details.shortages : undefined;
  const { shortages } = submittedForm ?? form;

  function findValidationMessage(): string | null {
    const invalidField = VALIDATED_FIELDS.find((name) => fieldErrors[name]);
    if (invalidField) return `${t(`field.${invalidField}`)}: ${fieldErrors[invalidField]}`;
    if (hasOpenIssues) return t('problem.reviewRequired');
    if (isCustomerMissing(form)) return t('problem.customerRequired');
    const orderError = findOrderError(form.preview);
    return orderError && getErrorMessage(orderError);
  }

  async function saveOrder(options?: { overrideStock: true }): Promise<void> {
    setHasAttempted(true);
    if (isSavingRef.current || findValidationMessage() !== null) return;
    const mutations = buildSaveMutations(form, { ...options, now: new Date().toISOString() });
    isSavingRef.current = true;
    setSubmittedForm(form);
    setRejection(null);

    const result = await queue.enqueueMutation(mutations);
    if (result.status === 'rejected') {
      isSavingRef.current = false;
      setSubmittedForm(null);
      setRejection({ error: result.error, valuesKey });
      return;
    }
    const addressMutation = buildAddressMutation(form);
    if (addressMutation) dispatchMutation(addressMutation);
    if (rejectedMutation) await queue.removeMutations([rejectedMutation]).catch(logStorageError);
    if (isMountedRef.current) onSaved(form.preview);
  }

  const isErrorVisible = hasAttempted && submittedForm === null;
  const saveErrorMessage = saveError && !serverShortages ? getErrorMessage(saveError) : null;
  return {
    submittedForm,
    fieldErrors: isErrorVisible ? fieldErrors : { rawMessage: fieldErrors.rawMessage },
    errorMessage: isErrorVisible ? (findValidationMessage() ?? saveErrorMessage) : null,
    shortages: shortages.length > 0 ? shortages : (serverShortages ?? []),
    isBlockedByStock: shortages.length > 0,
    saveOrder,
  };
}
