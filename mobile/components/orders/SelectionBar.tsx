import { listStatusSteps, needsPrinting, type ForwardStatus, type Order, type OrderStatus } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompleteOrdersSheet } from '@/components/payments/CompleteOrdersSheet';
import { Button, Checkbox } from '@/components/ui';
import { useAdvanceOrders } from '@/lib/order/useAdvanceOrders';
import { useConfirmCancellation } from '@/lib/order/useConfirmCancellation';
import type { OrderSelection } from '@/lib/order/useOrderSelection';
import { usePrintActions } from '@/lib/printer/hooks';
import { showToast } from '@/lib/toast/showToast';

const BULK_STATUSES = ['confirmed', 'ready', 'completed'] as const;

type SelectionBarProps = { listedOrders: Order[]; selection: OrderSelection };

export function SelectionBar({ listedOrders, selection }: SelectionBarProps): ReactElement {
  const { t } = useTranslation(['orders', 'common', 'printer']);
  const { selectedIds, selectedOrders, selectOrders, endSelection } = selection;
  const advanceOrders = useAdvanceOrders();
  const confirmCancellation = useConfirmCancellation();
  const { printOrders } = usePrintActions();
  const [isCompleting, setIsCompleting] = useState(false);

  function listOrdersBefore(status: OrderStatus): Order[] {
    return selectedOrders.filter((order) => listStatusSteps(order.status, status).length > 0);
  }

  function advanceSelection(status: ForwardStatus): void {
    if (status === 'completed') {
      setIsCompleting(true);
      return;
    }
    void advanceOrders(listOrdersBefore(status), status);
    endSelection();
  }

  async function cancelSelectedOrders(): Promise<void> {
    const orders = listOrdersBefore('cancelled');
    if (!(await confirmCancellation(orders))) return;
    void advanceOrders(orders, 'cancelled');
    endSelection();
  }

  function selectUnprinted(): void {
    const unprintedOrders = listedOrders.filter(needsPrinting);
    selectOrders(unprintedOrders);
    if (unprintedOrders.length === 0) showToast(t('printer:noUnprinted'), { tone: 'info' });
  }

  function printSelection(): void {
    void printOrders(selectedOrders);
    endSelection();
  }

  return (
    <>
      <View className="-mt-1 flex-row items-center">
        <Checkbox
          label={t('common:action.selectAll')}
          value={listedOrders.length > 0 && listedOrders.every((order) => selectedIds?.has(order.id))}
          disabled={listedOrders.length === 0}
          onChange={(isChecked) => selectOrders(isChecked ? listedOrders : [])}
        />
        <Button
          label={t('printer:selectUnprinted')}
          variant="text"
          size="small"
          className="ml-auto shrink"
          onPress={selectUnprinted}
        />
        <Button
          label={t('common:action.print')}
          size="small"
          disabled={selectedOrders.length === 0}
          onPress={printSelection}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          label={t('selection.cancel')}
          accessibilityLabel={t('selection.cancelLabel')}
          variant="secondary"
          size="compact"
          className="grow"
          disabled={listOrdersBefore('cancelled').length === 0}
          onPress={cancelSelectedOrders}
        />
        {BULK_STATUSES.map((status) => (
          <Button
            key={status}
            label={t(`statusAction.${status}`)}
            variant="tinted"
            size="compact"
            className="grow"
            disabled={listOrdersBefore(status).length === 0}
            onPress={() => advanceSelection(status)}
          />
        ))}
      </View>
      {isCompleting && (
        <CompleteOrdersSheet
          orders={selectedOrders}
          onClose={() => setIsCompleting(false)}
          onCompleted={endSelection}
        />
      )}
    </>
  );
}
