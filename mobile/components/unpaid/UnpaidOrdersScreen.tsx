import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGap, LoadState, OutdatedNotice, Screen, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useCustomer } from '@/lib/customer/hooks';
import { useUnpaidOrders } from '@/lib/unpaid/hooks';

import { NothingUnpaidState } from './NothingUnpaidState';
import { UnpaidActionBar } from './UnpaidActionBar';
import { UnpaidOrderCard } from './UnpaidOrderCard';

export function UnpaidOrdersScreen(): ReactElement {
  const { t } = useTranslation('unpaid');
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  // After a merge, the orders belong to the customer that customerId resolves to.
  const customer = useCustomer(customerId);
  const { data: orders, isFetching, error, refetch } = useUnpaidOrders(customer?.id ?? customerId);
  const refreshProps = usePullToRefresh(refetch);
  const customerName = customer?.name;

  return (
    <Screen
      title={t('title')}
      subtitle={customerId ? customerName : t('noCustomer')}
      isBusy={isFetching && orders !== undefined}
      isScrollable={false}
      footer={orders && orders.length > 0 && <UnpaidActionBar orders={orders} customerName={customerName} />}
    >
      {orders ? (
        <FlashList
          {...refreshProps}
          data={orders}
          keyExtractor={(order) => order.id}
          contentContainerStyle={listContentStyle}
          ItemSeparatorComponent={ListGap}
          ListHeaderComponent={<OutdatedNotice error={error} onRetry={refetch} className="mb-3" />}
          ListEmptyComponent={NothingUnpaidState}
          renderItem={({ item: order }) => <UnpaidOrderCard order={order} />}
        />
      ) : (
        <LoadState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
