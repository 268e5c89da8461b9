import type { Order } from '@chanjang/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCard } from '@/components/orders/OrderCard';
import { Card, SectionTitle, Text } from '@/components/ui';
import { useChangeOrderStatus } from '@/lib/order/hooks';
import { listOrdersByStatus } from '@/lib/order/orderList';

const MAX_CARD_COUNT = 3;

type NewOrdersSectionProps = { orders: Order[] };

export function NewOrdersSection({ orders }: NewOrdersSectionProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const changeOrderStatus = useChangeOrderStatus();
  const newOrders = listOrdersByStatus(orders, 'new');

  function openOrders(): void {
    router.navigate({ pathname: '/orders', params: { status: newOrders.length > 0 ? 'new' : 'all' } });
  }

  return (
    <>
      <SectionTitle
        title={t('newOrders.title')}
        count={newOrders.length}
        action={{ label: t('common:action.seeAll'), onPress: openOrders }}
      />
      {newOrders.slice(0, MAX_CARD_COUNT).map((order) => (
        <OrderCard key={order.id} order={order} onChangeStatus={changeOrderStatus} />
      ))}
      {newOrders.length === 0 && (
        <Card>
          <Text color="textMuted" className="py-2 text-center">
            {t('newOrders.empty')}
          </Text>
        </Card>
      )}
    </>
  );
}
