import { formatNumber, ORDER_STATUSES, type Order } from '@chanjang/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Text } from '@/components/ui';
import { filterOrdersByStatus, type StatusFilter } from '@/lib/order/orderList';

const STATUS_FILTERS: StatusFilter[] = ['all', ...ORDER_STATUSES];

type OrderStatusTabsProps = {
  /** Undefined while loading, which hides the counts. */
  orders: Order[] | undefined;
  value: StatusFilter;
  onChange: (statusFilter: StatusFilter) => void;
};

export function OrderStatusTabs({ orders, value, onChange }: OrderStatusTabsProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('statusTabs')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
    >
      {STATUS_FILTERS.map((statusFilter) => (
        <StatusTab
          key={statusFilter}
          label={t(statusFilter === 'all' ? 'common:all' : `common:orderStatus.${statusFilter}`)}
          count={orders && filterOrdersByStatus(orders, statusFilter).length}
          isSelected={statusFilter === value}
          onPress={() => onChange(statusFilter)}
        />
      ))}
    </ScrollView>
  );
}

type StatusTabProps = { label: string; count: number | undefined; isSelected: boolean; onPress: () => void };

function StatusTab({ label, count, isSelected, onPress }: StatusTabProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center rounded-xl border px-1.5 active:opacity-60',
        isSelected ? 'border-primary-dark bg-primary-tint' : 'border-transparent bg-transparent',
      )}
    >
      <Text variant="caption" color={isSelected ? 'primaryDark' : 'textMuted'}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="bodyStrong" color={isSelected ? 'primaryDark' : 'text'}>
          {formatNumber(count)}
        </Text>
      )}
    </Pressable>
  );
}
