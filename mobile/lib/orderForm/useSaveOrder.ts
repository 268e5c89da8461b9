import { assertValidOrder, DomainError, type Mutation, type Order, type StockShortage } from '@chanjang/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useLocale } from '@/lib/i18n/useLocale';
import { logStorageError } from '@/lib/storage/keyValueStorage';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useDispatchMutation } from '@/lib/sync/hooks';

import { buildAddressMutation, buildSaveMutations } from './orderFormMutations';
import type { ResolvedOrderForm } from './resolveOrderForm';
import { useDisplayedValues } from './useDisplayedValues';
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
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [hasAttempted, setHasAttempted] = useState(false);
  const [lastForm, setLastForm] = useState<ResolvedOrderForm | null>(null);

  const fieldErrors = findFieldErrors(form, locale);
  const submittedForm = isSubmitting ? lastForm : null;
  // A rejection is shown until the user changes a value.
  const saveError = JSON.stringify(lastForm?.values) === JSON.stringify(form.values) ? submitError : null;
  const serverShortages = saveError instanceof ApiError ? saveError.details.shortages : undefined;
  const { shortages } = submittedForm ?? form;
  const displayedValues = useDisplayedValues(submittedForm ?? form);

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
    if (isSubmitting || findValidationMessage() !== null) return;
    const mutations = buildSaveMutations(form, { ...options, displayedValues, now: getCurrentTime().toISOString() });
    setLastForm(form);
    const isSaved = await submitMutation(mutations, { onSaved: () => onSaved(form.preview) });
    if (!isSaved) return;

    const addressMutation = buildAddressMutation(form);
    if (addressMutation) dispatchMutation(addressMutation);
    if (rejectedMutation) await queue.removeMutations([rejectedMutation]).catch(logStorageError);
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
