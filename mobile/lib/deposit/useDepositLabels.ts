import { formatOrderNumber, type Deposit, type OrderLabel } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

/** More orders are shown as their count and date range. */
const MAX_LISTED_ORDER_COUNT = 2;

type DepositLabels = {
  formatPayer: (deposit: Deposit) => string;
  formatCustomer: (customerName: string | null) => string;
  /** `orders` is oldest first. */
  formatOrders: (orders: OrderLabel[]) => string;
};

export function useDepositLabels(): DepositLabels {
  const { t } = useTranslation('deposits');
  const { formatBusinessDate } = useFormatters();

  function formatOrder({ businessDate, number }: OrderLabel): string {
    return `${formatBusinessDate(businessDate)} ${formatOrderNumber({ number, temporaryNumber: null })}`;
  }

  return {
    formatPayer: ({ payerName, holderName }) =>
      payerName === null ? t('removedCustomer') : joinDetails([payerName || t('noPayer'), holderName]),
    formatCustomer: (customerName) => customerName || t(customerName === null ? 'noCustomer' : 'removedCustomer'),
    formatOrders(orders) {
      if (orders.length <= MAX_LISTED_ORDER_COUNT) return orders.map(formatOrder).join(', ');
      const dates = [...orders.slice(0, 1), ...orders.slice(-1)].map((order) => formatBusinessDate(order.businessDate));
      return t('orderRange', { orderCount: orders.length, dates: [...new Set(dates)].join(' – ') });
    },
  };
}
