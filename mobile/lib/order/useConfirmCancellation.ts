import { formatOrderNumber, type Order } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/i18n/useFormatters';
import { useConfirm } from '@/lib/services/useConfirm';

/** Returns a function that shows the effects of cancelling `orders`, and resolves to true if the user confirms. */
export function useConfirmCancellation(): (orders: Order[]) => Promise<boolean> {
  const { t } = useTranslation('orderDetail');
  const { formatWon } = useFormatters();
  const requestConfirmation = useConfirm();

  return (orders) => {
    const singleOrder = orders.length === 1 ? orders[0] : undefined;
    const prepaidApplied = orders.reduce((sum, order) => sum + order.prepaidApplied, 0);
    const amountPaid = orders.reduce((sum, order) => sum + order.amountPaid, 0);
    const sentences = [
      t('cancel.message'),
      prepaidApplied > 0 && t('cancel.prepaid', { amount: formatWon(prepaidApplied) }),
      amountPaid > 0 && t('cancel.refund', { amount: formatWon(amountPaid) }),
    ];
    const labels = singleOrder
      ? {
          title: t('cancel.title', { number: formatOrderNumber(singleOrder) }),
          confirmLabel: t('cancel.action'),
          cancelLabel: t('cancel.keep'),
        }
      : {
          title: t('cancelSeveral.title', { orderCount: orders.length }),
          confirmLabel: t('cancelSeveral.action'),
          cancelLabel: t('cancelSeveral.keep'),
        };
    return requestConfirmation({ ...labels, message: sentences.filter(Boolean).join('\n'), isDestructive: true });
  };
}
