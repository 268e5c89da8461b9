import { buildMethodChangeMutations, formatOrderNumber, type Order, type PaymentMethod } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentMethodButtons } from '@/components/payments/PaymentMethodButtons';
import { Button, ErrorNotice, ListGroup, ListRow, Sheet } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { formatSaleItems } from '@/lib/counter/saleSummary';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';
import { joinDetails } from '@/lib/text/joinDetails';

type LastSaleSheetProps = { orders: Order[]; summary: string; onRefund: (order: Order) => void; onClose: () => void };

export function LastSaleSheet({ orders, summary, onRefund, onClose }: LastSaleSheetProps): ReactElement {
  const { t } = useTranslation('counter', { keyPrefix: 'lastSale' });
  const { formatWon } = useFormatters();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();

  function changeMethod(method: PaymentMethod): void {
    const at = getCurrentTime().toISOString();
    const mutations = orders.flatMap((order) => buildMethodChangeMutations(order, { method, at }, generateId));
    void submitMutation(mutations, { onSaved: onClose });
  }

  return (
    <Sheet title={t('title')} subtitle={summary} onClose={onClose}>
      <ListGroup>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            label={joinDetails([formatOrderNumber(order), formatWon(order.total)])}
            hint={formatSaleItems([order])}
            trailing={
              <Button
                label={t('refund')}
                accessibilityLabel={`${t('refund')} ${formatOrderNumber(order)}`}
                variant="secondary"
                size="small"
                disabled={order.total === 0}
                onPress={() => onRefund(order)}
              />
            }
          />
        ))}
      </ListGroup>
      <ErrorNotice error={submitError} />
      {orders.some((order) => order.amountPaid > 0) && (
        <PaymentMethodButtons label={t('changeMethod')} disabled={isSubmitting} onSelect={changeMethod} />
      )}
    </Sheet>
  );
}
