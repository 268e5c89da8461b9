import {
  formatItemQty,
  toOrderReference,
  type Authorship,
  type Correction,
  type Order,
  type Payment,
  type VoidFields,
} from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/lib/text/joinDetails';

import type { VoidInput } from './voidHooks';

/** A payment, refund or correction in the user's words. */
export type MoneyEntry = VoidFields & {
  id: string;
  label: string;
  amount: number;
  detail?: string;
  authorship: Authorship;
  voidInput: VoidInput;
};

/** Returns the payments and corrections of `order`, oldest first. A correction precedes its refund. */
export function useMoneyEntries(order: Order): MoneyEntry[] {
  const { t } = useTranslation(['payments', 'common']);
  const orderReference = toOrderReference(order);

  function describePayment(payment: Payment): MoneyEntry {
    const { id, amount, method, isCredit, createdBy, paidAt } = payment;
    return {
      ...payment,
      label: joinDetails([amount < 0 && t('refund'), isCredit ? t('credit') : t(`common:paymentMethod.${method}`)]),
      authorship: { by: createdBy, at: paidAt },
      voidInput: { type: 'voidPayment', order: orderReference, paymentId: id, amount },
    };
  }

  function describeCorrection(correction: Correction): MoneyEntry {
    const { id, amount, reason, lines, createdBy, createdAt } = correction;
    const itemTexts = lines.map(({ menuItemId, qty }) =>
      formatItemQty(order.lines.find((line) => line.menuItemId === menuItemId)?.nameSnapshot ?? '', qty),
    );
    return {
      ...correction,
      label: t('correction.entry'),
      amount: -amount,
      detail: joinDetails([reason, itemTexts.join(', ')]),
      authorship: { by: createdBy, at: createdAt },
      voidInput: { type: 'voidCorrection', order: orderReference, correctionId: id, amount },
    };
  }

  return [...order.corrections.map(describeCorrection), ...order.payments.map(describePayment)].sort(
    (first, second) => Date.parse(first.authorship.at) - Date.parse(second.authorship.at),
  );
}
