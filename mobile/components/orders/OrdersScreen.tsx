import { EMPTY_ORDER_FILTERS, filterOrders } from '@chanjang/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackToTodayButton } from '@/components/day/BackToTodayButton';
import { ListsButton } from '@/components/lists/ListsButton';
import { PrintQueueNotice } from '@/components/printer/PrintQueueNotice';
import { Button, DateSwitcher, LoadState, Screen, SearchField } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useDay } from '@/lib/day/hooks';
import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useChangeOrderStatus } from '@/lib/order/hooks';
import { listOrdersByStatus } from '@/lib/order/orderList';
import { useOrderSelection } from '@/lib/order/useOrderSelection';
import { useStatusFilter } from '@/lib/order/useStatusFilter';
import { joinDetails } from '@/lib/text/joinDetails';

import { NewOrderButton } from './NewOrderButton';
import { NoOrdersState } from './NoOrdersState';
import { OrderFilterRow } from './OrderFilterRow';
import { OrderList } from './OrderList';
import { OrderStatusTabs } from './OrderStatusTabs';
import { SelectionBar } from './SelectionBar';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { formatBusinessDate } = useFormatters();
  const { regions } = useMembership().store;
  const [date, setDate] = useSelectedDate();
  const [statusFilter, setStatusFilter] = useStatusFilter();
  const [filters, setFilters] = useState(EMPTY_ORDER_FILTERS);
  const { day, isFetching, error, refetch } = useDay(date);
  const { findCustomer } = useCustomerDirectory();
  const changeOrderStatus = useChangeOrderStatus();

  const matchingOrders = useMemo(
    () => day && filterOrders(day.orders, filters, findCustomer),
    [day, filters, findCustomer],
  );
  const listedOrders = useMemo(
    () => listOrdersByStatus(matchingOrders ?? [], statusFilter),
    [matchingOrders, statusFilter],
  );
  const selection = useOrderSelection(day?.orders ?? [], listedOrders);
  const isSelecting = selection.selectedIds !== null;
  const hiddenLabel = selection.hiddenCount > 0 && t('selection.hidden', { count: selection.hiddenCount });

  function clearFilters(): void {
    setFilters(EMPTY_ORDER_FILTERS);
    setStatusFilter('all');
  }

  return (
    <Screen
      title={isSelecting ? t('selection.title', { count: selection.selectedOrders.length }) : t('common:tab.orders')}
      subtitle={isSelecting ? joinDetails([formatBusinessDate(date), hiddenLabel]) : undefined}
      isScrollable={false}
      isBusy={isFetching && day !== undefined}
      actions={
        isSelecting ? (
          <Button
            label={t('common:action.close')}
            accessibilityLabel={t('selection.end')}
            variant="text"
            size="small"
            onPress={selection.endSelection}
          />
        ) : (
          <>
            <BackToTodayButton />
            <ListsButton date={date} />
            {day && <NewOrderButton day={day} />}
          </>
        )
      }
      toolbar={
        <>
          {!isSelecting && <DateSwitcher value={date} onChange={setDate} />}
          <View className="flex-row gap-2">
            <SearchField
              label={t('search.label')}
              placeholder={t('search.placeholder')}
              className="flex-1"
              value={filters.query}
              onChangeText={(query) => setFilters({ ...filters, query })}
            />
            {!isSelecting && (
              <Button
                label={t('common:action.select')}
                accessibilityLabel={t('selection.start')}
                variant="secondary"
                size="small"
                disabled={listedOrders.length === 0}
                onPress={() => selection.selectOrders([])}
              />
            )}
          </View>
          <OrderStatusTabs orders={matchingOrders} value={statusFilter} onChange={setStatusFilter} />
        </>
      }
      footer={isSelecting && <SelectionBar listedOrders={listedOrders} selection={selection} />}
    >
      {day ? (
        <OrderList
          scrollResetKey={`${date}/${statusFilter}/${filters.query}`}
          orders={listedOrders}
          header={
            day.orders.length > 0 ? (
              <OrderFilterRow filters={filters} regions={regions} onChange={setFilters} />
            ) : undefined
          }
          emptyState={<NoOrdersState day={day} onShowAll={clearFilters} />}
          selection={selection}
          onChangeStatus={changeOrderStatus}
          onRefresh={refetch}
        />
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
      <PrintQueueNotice className="mx-4 my-2" />
    </Screen>
  );
}
