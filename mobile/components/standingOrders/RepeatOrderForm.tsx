import { getOrderMenuId, type Customer } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen, Notice } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { useOrder } from '@/lib/order/useOrder';
import { useFindDish } from '@/lib/standingOrder/hooks';
import { getRepeatValues } from '@/lib/standingOrder/standingOrderForm';
import { useReplica } from '@/lib/sync/replicaHooks';

import { NewStandingOrderForm } from './NewStandingOrderForm';

type RepeatOrderFormProps = { customer: Customer; orderId: string; orderDate: string };

export function RepeatOrderForm({ customer, orderId, orderDate }: RepeatOrderFormProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const today = useToday();
  const findDish = useFindDish();
  const { order, day, error, refetch } = useOrder(orderId, orderDate);
  const menu = useReplica(({ menus }) => order && menus.find(getOrderMenuId(order)));
  if (!order || !day) return <LoadStateScreen title={t('new')} error={error} onRetry={refetch} />;

  const values = getRepeatValues(order, { customer, menuItems: menu?.items ?? [], findDish, today });
  return (
    <NewStandingOrderForm
      customer={customer}
      initialValues={values}
      notice={values.lines.length < order.lines.length && <Notice tone="warning" message={t('missingLines')} />}
    />
  );
}
