import { EMPTY_ORDER_FILTERS, filterOrders, listMenus, sortOrders } from '@chanjang/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintQueueNotice } from '@/components/printer/PrintQueueNotice';
import { Button, DateSwitcher, LoadState, Screen, useIsNarrowScreen } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useDay } from '@/lib/day/hooks';
import { useSelectedDate } from '@/lib/day/useSelectedDate';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useUndoableStatusChange } from '@/lib/order/hooks';
import { filterOrdersByStatus } from '@/lib/order/orderList';
import { useOrderSelection } from '@/lib/order/useOrderSelection';
import { useStatusFilter } from '@/lib/order/useStatusFilter';
import { joinDetails } from '@/lib/text/joinDetails';
import { usePreferencesStore } from '@/store/preferencesStore';

import { NoOrdersState } from './NoOrdersState';
import { OrderList } from './OrderList';
import { OrdersHeaderActions } from './OrdersHeaderActions';
import { OrderStatusTabs } from './OrderStatusTabs';
import { OrdersToolbar } from './OrdersToolbar';
import { SelectionBar } from './SelectionBar';
import { UndoBar } from './UndoBar';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { formatBusinessDate } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const orderSort = usePreferencesStore((state) => state.orderSort);
  const [date, setDate] = useSelectedDate();
  const [statusFilter, setStatusFilter] = useStatusFilter();
  const [filters, setFilters] = useState(EMPTY_ORDER_FILTERS);
  const { day, isFetching, error, refetch } = useDay(date);
  const { findCustomer } = useCustomerDirectory();
  const changeOrderStatus = useUndoableStatusChange();

  const matchingOrders = useMemo(
    () => day && filterOrders(day.orders, filters, findCustomer),
    [day, filters, findCustomer],
  );
  const listedOrders = useMemo(
    () => sortOrders(filterOrdersByStatus(matchingOrders ?? [], statusFilter), orderSort),
    [matchingOrders, statusFilter, orderSort],
  );
  const selection = useOrderSelection(day?.orders ?? [], listedOrders);
  const isSelecting = selection.selectedIds !== null;
  const hiddenLabel = selection.hiddenCount > 0 && t('selection.hidden', { count: selection.hiddenCount });
  const dateSwitcher = !isSelecting && <DateSwitcher value={date} onChange={setDate} isCompact={!isNarrowScreen} />;

  function clearFilters(): void {
    setFilters(EMPTY_ORDER_FILTERS);
    setStatusFilter('all');
  }

  return (
    <Screen
      title={isSelecting ? t('selection.title', { count: selection.selectedOrders.length }) : t('common:tab.orders')}
      subtitle={isSelecting ? joinDetails([formatBusinessDate(date), hiddenLabel]) : undefined}
      titleControl={!isNarrowScreen && dateSwitcher}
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
          <OrdersHeaderActions hasMenu={day !== undefined && listMenus(day).length > 0} />
        )
      }
      toolbar={
        <>
          {isNarrowScreen && dateSwitcher}
          <OrdersToolbar
            statusTabs={<OrderStatusTabs orders={matchingOrders} value={statusFilter} onChange={setStatusFilter} />}
            selectButton={
              !isSelecting && (
                <Button
                  label={t('common:action.select')}
                  accessibilityLabel={t('selection.start')}
                  variant="text"
                  size="compact"
                  className="min-w-11"
                  disabled={listedOrders.length === 0}
                  onPress={() => selection.selectOrders([])}
                />
              )
            }
            filters={filters}
            onChange={setFilters}
          />
        </>
      }
      footer={isSelecting && <SelectionBar listedOrders={listedOrders} selection={selection} />}
    >
      {day ? (
        <OrderList
          // FlashList moves rows without reordering their views, which screen readers follow.
          key={orderSort}
          scrollResetKey={`${date}/${statusFilter}/${Object.values(filters).join('/')}`}
          orders={listedOrders}
          emptyState={<NoOrdersState day={day} onShowAll={clearFilters} />}
          selection={selection}
          onChangeStatus={changeOrderStatus}
          onRefresh={refetch}
        />
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
      <PrintQueueNotice className="mx-4 my-2" />
      <UndoBar />
    </Screen>
  );
}
