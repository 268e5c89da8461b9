import { calculatePaymentBalance, isFinalStatus, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BillLineRow } from '@/components/orders/BillLineRow';
import { DeductionRows } from '@/components/orders/DeductionRows';
import { ActionLink, AmountRow, Divider, Text, TitledCard } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderEditor } from '@/lib/order/navigation';

type OrderBillCardProps = { order: Order };

export function OrderBillCard({ order }: OrderBillCardProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'common']);
  const { formatWon } = useFormatters();
  const isCancelled = order.status === 'cancelled';
  const isDelivery = order.fulfilment === 'delivery';
  const hasPrepaid = order.prepaidApplied > 0;
  const hasPayments = order.amountPaid > 0;
  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const editAction = { label: t('common:action.edit'), onPress: () => openOrderEditor(order) };

  return (
    <TitledCard
      title={t('items')}
      trailing={!isFinalStatus(order.status) && <ActionLink action={editAction} className="-my-2.5" />}
    >
      {order.lines.map((line) => (
        <BillLineRow key={line.id} line={line} />
      ))}
      <Divider />
      <View className="gap-2">
        {(isDelivery || order.total !== order.subtotal) && (
          <AmountRow label={t('common:amount.subtotal')} value={order.subtotal} />
        )}
        {isDelivery && <AmountRow label={t('common:amount.deliveryFee')} value={order.deliveryFee} />}
        <DeductionRows order={order} />
        <AmountRow variant="strong" label={t('common:amount.total')} value={order.total} />
        {hasPrepaid && !isCancelled && (
          <AmountRow label={t('common:amount.prepaid')} value={-order.prepaidApplied} valueColor="success" />
        )}
        {hasPayments && !isCancelled && (
          <AmountRow label={t('amountPaid')} value={-order.amountPaid} valueColor="success" />
        )}
      </View>
      {refundDue > 0 && (
        <AmountRow variant="total" label={t('common:paymentStatus.refundDue')} value={refundDue} valueColor="danger" />
      )}
      {refundDue === 0 && !isCancelled && (
        <AmountRow
          variant="total"
          label={hasPayments ? t('amountLeft') : t('common:amount.due')}
          value={amountOutstanding}
        />
      )}
      {hasPrepaid && isCancelled && (
        <Text color="textMuted">{t('prepaidReturned', { amount: formatWon(order.prepaidApplied) })}</Text>
      )}
    </TitledCard>
  );
}
