import { calculatePaymentBalance, type Order } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { RefundSheet } from '@/components/payments/RefundSheet';
import { ActionLink, AmountRow, Badge, Button, TitledCard } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useMoneyEntries } from '@/lib/payment/useMoneyEntries';
import { useWaiveRest } from '@/lib/payment/useWaiveRest';
import { useConfirm } from '@/lib/services/useConfirm';

import { MoneyEntryRow } from './MoneyEntryRow';
import { PayerSheet } from './PayerSheet';

type OrderPaymentsCardProps = { order: Order };

/** Renders nothing for an order that was cancelled before any payment. */
export function OrderPaymentsCard({ order }: OrderPaymentsCardProps): ReactElement | null {
  const { t } = useTranslation(['payments', 'orderForm', 'common']);
  const { formatWon } = useFormatters();
  const entries = useMoneyEntries(order);
  const requestConfirmation = useConfirm();
  const guardDoubleTap = useDoubleTapGuard();
  const waiveRest = useWaiveRest();
  const [openSheet, setOpenSheet] = useState<'payment' | 'refund' | 'payer' | null>(null);
  if (order.status === 'cancelled' && entries.length === 0) return null;

  const { amountOutstanding, refundDue } = calculatePaymentBalance(order);
  const isPaid = order.status !== 'cancelled' && amountOutstanding === 0 && refundDue === 0;

  async function confirmWaiver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('waive.title', { amount: formatWon(amountOutstanding) }),
      message: t('waive.message'),
      confirmLabel: t('waive.action'),
    });
    if (isConfirmed) waiveRest(order);
  }

  return (
    <TitledCard title={t('title')} trailing={isPaid && <Badge tone="success" label={t('common:paymentStatus.paid')} />}>
      {entries.map((entry) => (
        <MoneyEntryRow key={entry.id} entry={entry} />
      ))}
      {amountOutstanding > 0 && (
        <>
          <AmountRow
            variant="strong"
            label={t('common:amount.outstanding')}
            value={amountOutstanding}
            valueColor="warning"
          />
          <View className="flex-row gap-2">
            {amountOutstanding < order.total && (
              <Button
                label={t('waive.action')}
                variant="secondary"
                size="small"
                className="flex-1"
                onPress={() => guardDoubleTap(confirmWaiver)}
              />
            )}
            <Button
              label={t('markPaid')}
              variant="tinted"
              size="small"
              className="flex-1"
              onPress={() => setOpenSheet('payment')}
            />
          </View>
        </>
      )}
      {refundDue > 0 && (
        <Button label={t('refund')} variant="danger" size="small" onPress={() => setOpenSheet('refund')} />
      )}
      {order.status === 'completed' && !order.isAnonymized && (
        <ActionLink
          action={{ label: t('orderForm:payer.expand'), onPress: () => setOpenSheet('payer') }}
          className="-my-2 self-start"
        />
      )}
      {openSheet === 'payer' && <PayerSheet initialOrder={order} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'payment' && <PaymentSheet initialOrders={[order]} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'refund' && <RefundSheet initialOrder={order} onClose={() => setOpenSheet(null)} />}
    </TitledCard>
  );
}
