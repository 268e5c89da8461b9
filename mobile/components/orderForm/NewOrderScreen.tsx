import { getOrderMenuId, listMenus, type Order } from '@chanjang/core';
import { router, useLocalSearchParams } from 'expo-router';
import Soup from 'lucide-react-native/icons/soup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { LoadState, Screen } from '@/components/ui';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { getOrderDetailRoute } from '@/lib/order/navigation';
import { buildOrderAgainInput } from '@/lib/orderForm/orderAgain';
import { convertOrderToInput, convertRequestToInput, type OrderInput } from '@/lib/orderForm/orderInput';
import { useRejectedMutationParam } from '@/lib/orderForm/useRejectedMutationParam';

import { OrderEditor } from './OrderEditor';
import { OrderForm } from './OrderForm';

type Addition = { orderId: string; input: OrderInput };

function replaceWithOrderDetail(order: Order): void {
  router.replace(getOrderDetailRoute(order));
}

type NewOrderScreenProps = {
  /** An order to fill the form from. */
  sourceOrder?: Order;
};

export function NewOrderScreen({ sourceOrder }: NewOrderScreenProps): ReactElement {
  const { t } = useTranslation('orderForm');
  const params = useLocalSearchParams<{ menuId?: string; customerId?: string }>();
  const dateParam = useDateParam();
  const mutation = useRejectedMutationParam();
  const rejectedMutation = mutation?.type === 'createOrder' ? mutation : undefined;
  const rejectedOrder = rejectedMutation?.expectedOrder;
  // The date must not move on at midnight while an order is being entered.
  const [date] = useState(rejectedOrder?.businessDate ?? dateParam);
  const earlierOrder = rejectedOrder ?? sourceOrder;
  const [menuId, setMenuId] = useState(earlierOrder ? getOrderMenuId(earlierOrder) : params.menuId);
  const [addition, setAddition] = useState<Addition | null>(null);
  const { day, error, refetch } = useDay(date);

  const menus = day ? listMenus(day).filter(({ items }) => items.length > 0) : [];
  // Another menu must not stand in for the requested sale, because its prices differ.
  const menu = menus.find(({ id }) => id === menuId) ?? (params.menuId ? undefined : menus.at(0));
  if (!day || !menu) {
    return (
      <Screen title={t('newTitle')}>
        {day ? (
          <MenuRequiredState icon={Soup} title={t('unavailable.noMenu')} date={date} />
        ) : (
          <LoadState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  if (addition) {
    return (
      <OrderEditor
        day={day}
        orderId={addition.orderId}
        initialInput={addition.input}
        rejectedMutation={rejectedMutation}
        onSaved={replaceWithOrderDetail}
      />
    );
  }

  const orderAgain = sourceOrder && buildOrderAgainInput(sourceOrder, menu.items);
  const earlierInput = rejectedOrder ? convertOrderToInput(rejectedOrder) : orderAgain?.input;
  return (
    <OrderForm
      // Each menu has its own item ids, so sourceOrder is matched again when the menu changes.
      key={sourceOrder && menu.id}
      day={day}
      menu={menu}
      initialInput={earlierInput ?? convertRequestToInput({ customerId: params.customerId })}
      missingItemNames={orderAgain?.missingNames}
      rejectedMutation={rejectedMutation}
      menuChoice={{ menus, onChange: setMenuId }}
      onAddToOrder={(orderId, input) => setAddition({ orderId, input })}
      onSaved={replaceWithOrderDetail}
    />
  );
}
