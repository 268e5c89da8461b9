import { calculatePaymentBalance, type Order, type Statement } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { AmountRow, Button, Card } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import { listSummaryRows } from '@/lib/statement/statementRows';

type StatementSummaryCardProps = { statement: Statement; earlierUnpaidOrders: Order[] };

export function StatementSummaryCard({ statement, earlierUnpaidOrders }: StatementSummaryCardProps): ReactElement {
  const { t } = useTranslation(['statement', 'unpaid']);
  const locale = useLocale();
  const [ordersToPay, setOrdersToPay] = useState<Order[] | null>(null);
  const unpaidOrders = statement.orders.filter((order) => calculatePaymentBalance(order).amountOutstanding > 0);

  return (
    <Card className="gap-2.5">
      {listSummaryRows(statement, locale).map(({ label, amount }) => (
        <AmountRow key={label} label={label} value={amount} />
      ))}
      <AmountRow variant="total" label={t('amountToSend')} value={statement.amountToSend} />
      {statement.refundDue > 0 && <AmountRow label={t('refundDue')} value={statement.refundDue} valueColor="danger" />}
      {statement.amountToSend > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {unpaidOrders.length > 0 && earlierUnpaidOrders.length > 0 && (
            <Button
              label={t('markRangePaid')}
              variant="secondary"
              size="small"
              className="grow"
              onPress={() => setOrdersToPay(unpaidOrders)}
            />
          )}
          <Button
            label={t('unpaid:markAllPaid')}
            variant="tinted"
            size="small"
            className="grow"
            onPress={() => setOrdersToPay([...earlierUnpaidOrders, ...unpaidOrders])}
          />
        </View>
      )}
      {ordersToPay && <PaymentSheet initialOrders={ordersToPay} onClose={() => setOrdersToPay(null)} />}
    </Card>
  );
}
