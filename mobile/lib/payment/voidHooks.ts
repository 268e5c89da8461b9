import {
  applyMutation,
  calculatePaymentBalance,
  canVoidEntry,
  DomainError,
  type Authorship,
  type MutationInput,
} from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/lib/api/showErrorToast';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useConfirm } from '@/lib/services/useConfirm';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useDispatchMutation } from '@/lib/sync/hooks';
import { createTableReader } from '@/lib/sync/replica/entityTables';

export type VoidInput = MutationInput<'voidPayment' | 'voidCorrection' | 'voidPrepaidEntry'>;

export function useCanVoid(entry: Authorship): boolean {
  return canVoidEntry(useMembership().member, entry, getCurrentTime().toISOString());
}

/** Returns a function that shows what a void will change, or why it is not possible, and queues it once confirmed. */
export function useVoidEntry(): (input: VoidInput, entryLabel: string) => Promise<void> {
  const { t } = useTranslation('payments');
  const { formatWon } = useFormatters();
  const { store, member } = useMembership();
  const { replica } = useSyncEngine();
  const requestConfirmation = useConfirm();
  const dispatchMutation = useDispatchMutation();

  /** Throws the DomainError that the server would answer with, so that it also appears offline. */
  function listEffects(input: VoidInput): string[] {
    const entities = createTableReader(replica, store);
    const context = { entities, member, now: getCurrentTime(), mutationId: null, isSavedOffline: false };
    const { orders = [], customers = [] } = applyMutation(input, context);
    const unpaidAmounts = orders
      .map((order) => calculatePaymentBalance(order).amountOutstanding)
      .filter((amount) => amount > 0);
    const changedCustomers = customers.filter(
      ({ id, prepaidBalance }) => prepaidBalance !== entities.findCustomer(id)?.prepaidBalance,
    );
    return [
      ...unpaidAmounts.map((amount) => t('remainder', { amount: formatWon(amount) })),
      ...changedCustomers.map(({ prepaidBalance }) => t('void.balance', { amount: formatWon(prepaidBalance) })),
    ];
  }

  return async (input, entryLabel) => {
    try {
      const isConfirmed = await requestConfirmation({
        title: t('void.title'),
        message: [entryLabel, t('void.message'), ...listEffects(input)].join('\n'),
        confirmLabel: t('void.action'),
        cancelLabel: t('void.keep'),
        isDestructive: true,
      });
      if (isConfirmed) dispatchMutation({ ...input, at: getCurrentTime().toISOString() });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      showErrorToast(error);
    }
  };
}
