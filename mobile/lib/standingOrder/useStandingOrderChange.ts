import type { StandingOrder } from '@chanjang/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { getToday } from '@/lib/day/useToday';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useSyncEngine } from '@/lib/sync/contexts';

import { planChange, type ChangePlan, type ChangeRequest } from './planChange';

export type ChangeSubmission = {
  /** Saves at once, unless there is something to ask, which sets `plan`. */
  requestChange: (request: ChangeRequest) => Promise<void>;
  plan: ChangePlan | null;
  dismissPlan: () => void;
  saveChange: (request: ChangeRequest) => Promise<void>;
  isSubmitting: boolean;
  submitError: Error | null;
};

export function useStandingOrderChange(standingOrder: StandingOrder, onSaved?: () => void): ChangeSubmission {
  const { t } = useTranslation();
  const { replica } = useSyncEngine();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [plan, setPlan] = useState<ChangePlan | null>(null);
  const { id: standingOrderId, customerId } = standingOrder;

  function finishChange(): void {
    setPlan(null);
    onSaved?.();
  }

  async function saveChange(request: ChangeRequest): Promise<void> {
    // An order that another phone has created in the meantime follows the change too.
    const body = { ...request, updatesOrders: true, at: getCurrentTime().toISOString() };
    await submitMutation(
      { type: 'updateStandingOrder', standingOrderId, customerId, body },
      { onSaved: finishChange, successMessage: t('result.saved'), isRepeatable: true },
    );
  }

  async function requestChange(request: ChangeRequest): Promise<void> {
    const orders = replica.orders.listBy('standingOrderId', standingOrderId);
    const newPlan = planChange(standingOrder, request, { orders, today: getToday(), findDish: replica.dishes.find });
    if (newPlan.unconfirmedOrders.length > 0 || newPlan.confirmedOrders.length > 0 || newPlan.addsToday)
      setPlan(newPlan);
    else await saveChange(request);
  }

  return { requestChange, plan, dismissPlan: () => setPlan(null), saveChange, isSubmitting, submitError };
}
