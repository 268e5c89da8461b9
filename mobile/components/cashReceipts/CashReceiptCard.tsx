import { formatOrderNumber, getOrderCustomerName, type Order } from '@chanjang/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';
import { joinDetails } from '@/lib/text/joinDetails';

import { CashReceiptControls } from './CashReceiptControls';

type CashReceiptCardProps = { order: Order; undoAmount: number; onRecord: (amount: number) => void };

export function CashReceiptCard({ order, undoAmount, onRecord }: CashReceiptCardProps): ReactElement {
  const { formatBusinessDate } = useFormatters();

  return (
    <Card isPadded={false} className="px-4 pb-3">
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center active:opacity-70"
        onPress={() => openOrderDetail(order)}
      >
        <Text color="textMuted" numberOfLines={1} className="flex-1">
          {joinDetails([
            `${formatBusinessDate(order.businessDate)} ${formatOrderNumber(order)}`,
            getOrderCustomerName(order),
          ])}
        </Text>
        <Icon icon={ChevronRight} color="textMuted" />
      </Pressable>
      <CashReceiptControls order={order} undoAmount={undoAmount} onRecord={onRecord} />
    </Card>
  );
}
