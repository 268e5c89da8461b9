import {
  buildCustomer,
  buildUpdateOrderMutation,
  formatOrderNumber,
  type Customer,
  type MutationInput,
  type Order,
} from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerSearch } from '@/components/orderForm/CustomerSearch';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { parseNewCustomer } from '@/lib/customer/parseNewCustomer';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';
import { useConfirm } from '@/lib/services/useConfirm';

type CustomerAssignmentProps = {
  order: Order;
  /** Receives the mutations that set the customer, and that create a new one first. */
  onConfirm: (mutations: MutationInput[]) => void;
};

/** Finds or adds the customer of an order that has none. It asks first, since a completed order keeps its customer. */
export function CustomerAssignment({ order, onConfirm }: CustomerAssignmentProps): ReactElement {
  const { t } = useTranslation('payments');
  const { formatWon } = useFormatters();
  const { store } = useMembership();
  const requestConfirmation = useConfirm();
  const guardDoubleTap = useDoubleTapGuard();

  async function assignCustomer(customer: Customer, creations: MutationInput[] = []): Promise<void> {
    const editedAt = getCurrentTime().toISOString();
    const request = { customerId: customer.id };
    const edit = buildUpdateOrderMutation(order, { request, menuItems: [], customer, store, editedAt });
    const prepaidAmount = order.amountDue - edit.expectedAmountDue;
    const isConfirmed = await requestConfirmation({
      title: t('customer.confirmTitle', { number: formatOrderNumber(order), name: customer.name }),
      message: t(prepaidAmount > 0 ? 'customer.confirmWithPrepaid' : 'customer.confirmMessage', {
        amount: formatWon(prepaidAmount),
      }),
      confirmLabel: t('customer.set'),
    });
    if (isConfirmed) onConfirm([...creations, edit]);
  }

  function assignNewCustomer(query: string): Promise<void> {
    const { name, phone } = parseNewCustomer(query);
    const body = { id: generateId(), name: name || query.trim(), phone: phone || null };
    return assignCustomer(buildCustomer(body, store), [{ type: 'createCustomer', body }]);
  }

  return (
    <CustomerSearch
      onSelect={(customer) => guardDoubleTap(() => assignCustomer(customer))}
      onCreate={(query) => guardDoubleTap(() => assignNewCustomer(query))}
    />
  );
}
