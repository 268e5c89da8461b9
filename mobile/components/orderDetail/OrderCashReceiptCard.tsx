import type { Order } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CashReceiptControls } from '@/components/cashReceipts/CashReceiptControls';
import { TitledCard } from '@/components/ui';

type OrderCashReceiptCardProps = { order: Order };

/** Undo reverts the last change made on this card, or else marks every receipt of the order as not issued. */
export function OrderCashReceiptCard({ order }: OrderCashReceiptCardProps): ReactElement {
  const { t } = useTranslation('orderDetail');
  const [undoAmount, setUndoAmount] = useState(0);

  return (
    <TitledCard title={t('field.cashReceiptNumber')}>
      <CashReceiptControls entries={[{ order, undoAmount }]} onRecord={() => setUndoAmount(order.cashReceiptAmount)} />
    </TitledCard>
  );
}
