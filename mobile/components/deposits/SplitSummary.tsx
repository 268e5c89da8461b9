import {
  buildWaivingRequest,
  isSmallShortfall,
  splitDeposit,
  type Customer,
  type Deposit,
  type PayableOrder,
} from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Button } from '@/components/ui';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useFormatters } from '@/lib/i18n/useFormatters';

type SplitSummaryProps = {
  deposit: Deposit;
  /** Receives what selectedOrders leave of the deposit as a top-up. */
  customer: Customer | null;
  selectedOrders: PayableOrder[];
  actions: DepositActions;
};

export function SplitSummary({ deposit, customer, selectedOrders, actions }: SplitSummaryProps): ReactElement {
  const { t } = useTranslation('deposits');
  const { formatWon } = useFormatters();
  const { id, remainingAmount } = deposit;
  const split = splitDeposit(remainingAmount, selectedOrders);
  const { orders, shortfall, excess } = split;
  const topUp = customer && excess > 0 ? { customerId: customer.id, amount: excess, isRecorded: false } : undefined;

  return (
    <View className="gap-2">
      {orders.length > 0 && (
        <AmountRow label={t('split.orders', { count: orders.length })} value={remainingAmount - excess} />
      )}
      {excess > 0 && <AmountRow label={t(topUp ? 'split.topUp' : 'split.unassigned')} value={excess} />}
      {shortfall > 0 && <AmountRow label={t('split.shortfall')} value={shortfall} valueColor="warning" />}
      <Button
        label={t(topUp && orders.length === 0 ? 'split.topUpAll' : 'split.confirm')}
        variant={orders.length > 0 ? 'primary' : 'secondary'}
        disabled={actions.isDisabled || (excess > 0 && !topUp)}
        onPress={() => actions.allocateDeposit(id, { orders, topUp })}
      />
      {isSmallShortfall(shortfall, remainingAmount) && (
        <Button
          label={t('waive', { amount: formatWon(shortfall) })}
          variant="secondary"
          disabled={actions.isDisabled}
          onPress={() => actions.allocateDeposit(id, buildWaivingRequest(split))}
        />
      )}
    </View>
  );
}
