import { summarizeOrders, type Order } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { AmountRow, Button } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useTextActions } from '@/lib/services/useTextActions';
import { formatReminder } from '@/lib/unpaid/formatReminder';

type UnpaidActionBarProps = {
  /** The selected orders, oldest first. */
  orders: Order[];
  /** `orders` has every due order and no future one. */
  isDefaultSelection: boolean;
  customerName?: string;
};

export function UnpaidActionBar({ orders, isDefaultSelection, customerName }: UnpaidActionBarProps): ReactElement {
  const { t } = useTranslation('unpaid');
  const { store } = useMembership();
  const { copyText } = useTextActions();
  const [isPaying, setIsPaying] = useState(false);

  return (
    <>
      <AmountRow
        variant="strong"
        label={isDefaultSelection ? t('total') : t('selected', { count: orders.length })}
        value={summarizeOrders(orders).amountOutstanding}
      />
      <View className="flex-row gap-2">
        {customerName ? (
          <Button
            label={t('copyReminder')}
            variant="secondary"
            className="flex-1"
            disabled={orders.length === 0}
            onPress={() => copyText(formatReminder(customerName, orders, store))}
          />
        ) : null}
        <Button
          label={t(isDefaultSelection ? 'markAllPaid' : 'markPaid')}
          disabled={orders.length === 0}
          className="flex-1"
          onPress={() => setIsPaying(true)}
        />
      </View>
      {isPaying && <PaymentSheet initialOrders={orders} onClose={() => setIsPaying(false)} />}
    </>
  );
}
