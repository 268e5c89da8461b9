import { formatOrderNumber, isFinalStatus, isOrderPrinted } from '@chanjang/core';
import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintQueueNotice } from '@/components/printer/PrintQueueNotice';
import { OpenStandingOrderButton } from '@/components/standingOrders/OpenStandingOrderButton';
import { DetailRow, IconButton, LoadState, Screen, StatusBadge, Text, TitledCard } from '@/components/ui';
import { useDateParam } from '@/lib/day/useDateParam';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useOrder } from '@/lib/order/useOrder';
import { useHasPrintStatus, usePrintActions } from '@/lib/printer/hooks';

import { CopyConfirmationButton } from './CopyConfirmationButton';
import { CorrectOrderButton } from './CorrectOrderButton';
import { OrderActionBar } from './OrderActionBar';
import { OrderAgainButton } from './OrderAgainButton';
import { OrderBillCard } from './OrderBillCard';
import { OrderCashReceiptCard } from './OrderCashReceiptCard';
import { OrderCustomerCard } from './OrderCustomerCard';
import { OrderHistory } from './OrderHistory';
import { OrderNotFoundState } from './OrderNotFoundState';
import { OrderPaymentsCard } from './OrderPaymentsCard';
import { PrepaidBalanceNotice } from './PrepaidBalanceNotice';
import { StockConflictNotice } from './StockConflictNotice';
import { UnsentOrderNotice } from './UnsentOrderNotice';

export function OrderDetailScreen(): ReactElement {
  const { t } = useTranslation(['orderDetail', 'common']);
  const { formatBusinessDate } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { order, day, isFetching, isNotFound, error, refetch } = useOrder(id, useDateParam());
  const { printOrders } = usePrintActions();
  const hasPrintStatus = useHasPrintStatus();

  if (!order) {
    return (
      <Screen title={t('loadingTitle')}>
        {isNotFound ? <OrderNotFoundState /> : <LoadState error={error} onRetry={refetch} />}
      </Screen>
    );
  }

  const isOpen = !isFinalStatus(order.status);
  const isCorrectable = order.status === 'completed' && order.total > 0;
  return (
    <Screen
      // A new-order toast can change the route's id, and a sheet of the previous order must not stay open.
      key={order.id}
      title={t('title', { number: formatOrderNumber(order) })}
      subtitle={formatBusinessDate(order.businessDate)}
      actions={
        <>
          <StatusBadge status={order.status} />
          <IconButton
            icon={isOrderPrinted(order) ? PrinterCheck : Printer}
            label={t('common:action.print')}
            onPress={() => printOrders([order])}
          />
        </>
      }
      toolbar={hasPrintStatus && <PrintQueueNotice />}
      footer={isOpen ? <OrderActionBar order={order} /> : isCorrectable && <CorrectOrderButton order={order} />}
      isBusy={isFetching}
      onRefresh={refetch}
    >
      {order.number === null && <UnsentOrderNotice order={order} />}
      {order.hasStockConflict && <StockConflictNotice order={order} />}
      {order.status !== 'cancelled' && <PrepaidBalanceNotice order={order} />}
      <OrderCustomerCard order={order} saleTitle={day?.sales.find((sale) => sale.id === order.saleId)?.title} />
      <OrderBillCard order={order} />
      {order.status !== 'cancelled' && <CopyConfirmationButton order={order} />}
      <OrderPaymentsCard order={order} />
      {order.cashReceiptNumber !== null && <OrderCashReceiptCard order={order} />}
      <OrderAgainButton order={order} />
      {order.standingOrderId && <OpenStandingOrderButton standingOrderId={order.standingOrderId} />}
      {order.rawMessage !== null && (
        <TitledCard title={t('field.rawMessage')}>
          <Text selectable>{order.rawMessage}</Text>
        </TitledCard>
      )}
      <TitledCard title={t('history.title')}>
        <OrderHistory order={order} />
        {/* Until the order is synced, its temporary number is the title of the screen. */}
        {order.number !== null && <DetailRow label={t('field.temporaryNumber')} value={order.temporaryNumber} />}
      </TitledCard>
    </Screen>
  );
}
