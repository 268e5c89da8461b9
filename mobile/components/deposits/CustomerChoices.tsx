import type { Deposit, PayableOrder } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox, LoadState, Text } from '@/components/ui';
import { useDepositChoices } from '@/lib/deposit/hooks';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useDepositLabels } from '@/lib/deposit/useDepositLabels';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

import { SuggestionList } from './SuggestionList';

type CustomerChoicesProps = {
  deposit: Deposit;
  customerId: string | undefined;
  selectedOrders: PayableOrder[];
  actions: DepositActions;
  onSelectOrders: (orders: PayableOrder[]) => void;
};

/** The suggestions for one customer, and their open orders for a split by hand. */
export function CustomerChoices(props: CustomerChoicesProps): ReactElement {
  const { deposit, customerId, selectedOrders, actions, onSelectOrders } = props;
  const { t } = useTranslation('deposits');
  const { formatWon } = useFormatters();
  const { formatOrders } = useDepositLabels();
  const { data: choices, error, refetch } = useDepositChoices(deposit.id, customerId);
  if (!choices) return <LoadState error={error} onRetry={refetch} />;

  function renderOrder(order: PayableOrder): ReactElement {
    const otherOrders = selectedOrders.filter(({ orderId }) => orderId !== order.orderId);
    return (
      <Checkbox
        key={order.orderId}
        label={joinDetails([formatOrders([order]), formatWon(order.amountOutstanding)])}
        value={otherOrders.length < selectedOrders.length}
        onChange={(isSelected) => onSelectOrders(isSelected ? [...otherOrders, order] : otherOrders)}
      />
    );
  }

  return (
    <>
      <SuggestionList deposit={deposit} suggestions={choices.suggestions} actions={actions} />
      <View>
        <Text variant="label" color="textMuted">
          {t(choices.orders.length > 0 ? 'split.title' : 'split.noOrders')}
        </Text>
        {choices.orders.map(renderOrder)}
      </View>
    </>
  );
}
