import { formatFulfilment, getOrderRegion, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DetailRow, Divider } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import { joinDetails } from '@/lib/text/joinDetails';

import { OrderCustomerRow } from './OrderCustomerRow';

type OrderCustomerCardProps = { order: Order; saleTitle: string | undefined };

export function OrderCustomerCard({ order, saleTitle }: OrderCustomerCardProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'standingOrders', 'common']);
  const locale = useLocale();
  const region = getOrderRegion(order);
  const fields = [
    { name: 'submittedName', value: order.submittedName === order.customerName ? null : order.submittedName },
    { name: 'fulfilment', value: joinDetails([formatFulfilment(order, locale), region]) },
    { name: 'address', value: order.fulfilment === 'delivery' ? order.address : null },
    { name: 'memo', value: order.memo },
    { name: 'payerName', value: order.payerName },
    {
      name: 'source',
      value: joinDetails([
        t(`common:source.${order.source}`),
        saleTitle,
        order.standingOrderId && t('standingOrders:one'),
      ]),
    },
  ] as const;

  return (
    <Card className="gap-3">
      <OrderCustomerRow order={order} />
      <Divider />
      <View className="gap-2">
        {fields.map(({ name, value }) => (
          <DetailRow key={name} label={t(`field.${name}`)} value={value} isEmphasized={name === 'memo'} />
        ))}
      </View>
    </Card>
  );
}
