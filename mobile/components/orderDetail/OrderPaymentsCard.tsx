import { calculatePaymentBalance, type Order } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentSheet, type PaymentKind } from '@/components/payments/PaymentSheet';
import { AmountRow, Badge, Button, TitledCard } from '@/components/ui';

import { PaymentRow } from './PaymentRow';

type OrderPaymentsCardProps = { order: Order };

/** Renders nothing for an order that was cancelled before any payment. */
export function OrderPaymentsCard({ order }: OrderPaymentsCardProps): ReactElement | null {
  const { t } = useTranslation(['payments', 'common']);
  const [sheetKind, setSheetKind] = useState<PaymentKind | null>(null);
  if (order.status === 'cancelled' && order.payments.length === 0) return null;

  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const isPaid = order.status !== 'cancelled' && amountOutstanding === 0 && refundDue === 0;

  return (
    <TitledCard title={t('title')} trailing={isPaid && <Badge tone="success" label={t('common:paymentStatus.paid')} />}>
      {order.payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
      {amountOutstanding > 0 && (
        <AmountRow
          variant="strong"
          label={t('common:amount.outstanding')}
          value={amountOutstanding}
          valueColor="warning"
        />
      )}
      {refundDue > 0 && (
        <AmountRow variant="strong" label={t('common:paymentStatus.refundDue')} value={refundDue} valueColor="danger" />
      )}
      {(order.amountPaid > 0 || amountOutstanding > 0) && (
        <View className="flex-row gap-2">
          {order.amountPaid > 0 && (
            <Button
              label={t('refund')}
              variant={refundDue > 0 ? 'danger' : 'secondary'}
              size="small"
              className="flex-1"
              onPress={() => setSheetKind('refund')}
            />
          )}
          {amountOutstanding > 0 && (
            <Button
              label={t('markPaid')}
              variant="tinted"
              size="small"
              className="flex-1"
              onPress={() => setSheetKind('payment')}
            />
          )}
        </View>
      )}
      {sheetKind && <PaymentSheet order={order} kind={sheetKind} onClose={() => setSheetKind(null)} />}
    </TitledCard>
  );
}
