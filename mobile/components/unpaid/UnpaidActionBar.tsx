import { summarizeOrders, type Order } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Button } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useTextActions } from '@/lib/services/useTextActions';
import { formatReminder } from '@/lib/unpaid/formatReminder';

import { MarkAllPaidSheet } from './MarkAllPaidSheet';

type UnpaidActionBarProps = { orders: Order[]; customerName?: string };

export function UnpaidActionBar({ orders, customerName }: UnpaidActionBarProps): ReactElement {
  const { t } = useTranslation('unpaid');
  const { store } = useMembership();
  const { copyText } = useTextActions();
  const [isPaying, setIsPaying] = useState(false);

  return (
    <>
      <AmountRow variant="strong" label={t('total')} value={summarizeOrders(orders).amountOutstanding} />
      <View className="flex-row gap-2">
        {customerName ? (
          <Button
            label={t('copyReminder')}
            variant="secondary"
            className="flex-1"
            onPress={() => copyText(formatReminder(customerName, orders, store))}
          />
        ) : null}
        <Button label={t('markAllPaid')} className="flex-1" onPress={() => setIsPaying(true)} />
      </View>
      {isPaying && <MarkAllPaidSheet orders={orders} onClose={() => setIsPaying(false)} />}
    </>
  );
}
