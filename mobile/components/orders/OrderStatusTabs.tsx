import { ORDER_STATUSES, summarizeOrders, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, type Option } from '@/components/ui';
import type { StatusFilter } from '@/lib/order/orderList';

type OrderStatusTabsProps = {
  /** Undefined while loading, which hides the counts. */
  orders: Order[] | undefined;
  value: StatusFilter;
  onChange: (statusFilter: StatusFilter) => void;
};

export function OrderStatusTabs({ orders, value, onChange }: OrderStatusTabsProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const orderCountByStatus = orders && summarizeOrders(orders).orderCountByStatus;
  const options: Option<StatusFilter>[] = [
    { value: 'all', label: t('common:all'), count: orders?.length },
    ...ORDER_STATUSES.map((status) => ({
      value: status,
      label: t(`common:orderStatus.${status}`),
      count: orderCountByStatus?.[status],
    })),
  ];

  return <ChipGroup label={t('statusTabs')} options={options} value={value} onChange={onChange} isScrollable />;
}
