import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToTodayButton } from '@/components/day/BackToTodayButton';
import { DayLoadState } from '@/components/day/DayLoadState';
import { DateSwitcher, Screen } from '@/components/ui';
import { useDay, useSelectedDate } from '@/lib/day/hooks';
import { useChangeOrderStatus } from '@/lib/order/hooks';
import { listOrdersByStatus } from '@/lib/order/orderList';
import { useStatusFilter } from '@/lib/order/useStatusFilter';

import { NewOrderButton } from './NewOrderButton';
import { NoOrdersState } from './NoOrdersState';
import { OrderList } from './OrderList';
import { OrderStatusTabs } from './OrderStatusTabs';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useSelectedDate();
  const [statusFilter, setStatusFilter] = useStatusFilter();
  const { day, isFetching, error, refetch } = useDay(date);
  const changeOrderStatus = useChangeOrderStatus();

  return (
    <Screen
      title={t('tab.orders')}
      isScrollable={false}
      isBusy={isFetching && day !== undefined}
      actions={
        <>
          <BackToTodayButton />
          {day && <NewOrderButton day={day} />}
        </>
      }
      toolbar={
        <>
          <DateSwitcher value={date} onChange={setDate} />
          <OrderStatusTabs orders={day?.orders} value={statusFilter} onChange={setStatusFilter} />
        </>
      }
    >
      {day ? (
        <OrderList
          // Another date or status starts at the top of its list.
          key={`${date}/${statusFilter}`}
          orders={listOrdersByStatus(day.orders, statusFilter)}
          emptyState={<NoOrdersState day={day} onShowAll={() => setStatusFilter('all')} />}
          onChangeStatus={changeOrderStatus}
          onRefresh={refetch}
        />
      ) : (
        <DayLoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
