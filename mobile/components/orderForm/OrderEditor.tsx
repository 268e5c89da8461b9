import { getOrderMenuId, isFinalStatus, listMenus } from '@chanjang/core';
import { router } from 'expo-router';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

import { OrderForm, type OrderFormProps } from './OrderForm';

type OrderEditorProps = Pick<OrderFormProps, 'day' | 'initialInput' | 'rejectedMutation' | 'onSaved'> & {
  orderId: string;
};

/** The form of a saved order, or the reason why it cannot be edited. */
export function OrderEditor({ orderId, ...formProps }: OrderEditorProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);
  const order = formProps.day.orders.find(({ id }) => id === orderId);
  const menu = order && listMenus(formProps.day).find(({ id }) => id === getOrderMenuId(order));

  if (order && menu && !isFinalStatus(order.status)) return <OrderForm {...formProps} order={order} menu={menu} />;
  return (
    <Screen title={t('editTitle')}>
      <EmptyState
        icon={PencilOff}
        tone="neutral"
        title={t('unavailable.orderTitle')}
        message={t(menu ? 'unavailable.orderFinal' : 'unavailable.orderNotFound')}
        action={{ label: t('common:action.close'), onPress: router.back }}
      />
    </Screen>
  );
}
