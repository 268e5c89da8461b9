import type { Deposit, DepositAllocation } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useDepositLabels } from '@/lib/deposit/useDepositLabels';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

import { DepositHeading } from './DepositHeading';

type HandledDepositRowProps = { deposit: Deposit; actions: DepositActions };

/** A matched or an ignored deposit, with the button that makes it unmatched again. */
export function HandledDepositRow({ deposit, actions }: HandledDepositRowProps): ReactElement {
  const { t } = useTranslation('deposits');
  const { formatWon } = useFormatters();
  const { formatCustomer, formatOrders, formatPayer } = useDepositLabels();
  const isIgnored = deposit.status === 'ignored';
  const label = t(isIgnored ? 'restore' : 'undo');
  const customerNames = [...new Set(deposit.allocations.map((allocation) => allocation.customerName))];

  function describeAllocations(customerName: DepositAllocation['customerName']): string {
    const allocations = deposit.allocations.filter((allocation) => allocation.customerName === customerName);
    const topUpAmount = allocations.reduce((sum, { order, amount }) => (order ? sum : sum + amount), 0);
    const waivedAmount = allocations.reduce((sum, allocation) => sum + allocation.waivedAmount, 0);
    return joinDetails([
      formatCustomer(customerName),
      formatOrders(allocations.flatMap(({ order }) => order ?? [])),
      topUpAmount > 0 && t('topUp', { amount: formatWon(topUpAmount) }),
      waivedAmount > 0 && t('waived', { amount: formatWon(waivedAmount) }),
      allocations.every(({ isRecorded }) => isRecorded) && t('linked'),
    ]);
  }

  return (
    <View className="gap-1 px-4 py-3">
      <DepositHeading deposit={deposit} />
      <View className="flex-row items-center gap-3">
        <Text color="textMuted" className="flex-1">
          {joinDetails([
            customerNames.map(describeAllocations).join('\n'),
            deposit.isPayerIgnored && t('payerIgnored'),
            isIgnored && deposit.duplicateOfTime !== null && t('duplicate.label'),
          ])}
        </Text>
        <Button
          label={label}
          accessibilityLabel={`${label}: ${formatPayer(deposit)}`}
          variant="secondary"
          size="small"
          disabled={actions.isDisabled}
          onPress={() => (isIgnored ? actions.restoreDeposit(deposit.id) : actions.undoAllocations(deposit.id))}
        />
      </View>
    </View>
  );
}
