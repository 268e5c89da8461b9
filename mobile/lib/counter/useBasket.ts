import {
  buildCounterSaleMutations,
  DomainError,
  LIMITS,
  previewCounterSale,
  type CounterBasket,
  type Customer,
  type Menu,
  type Order,
  type PaymentMethod,
} from '@chanjang/core';
import { useCallback, useState } from 'react';

import { showErrorToast } from '@/lib/api/showErrorToast';
import { useMembership } from '@/lib/auth/hooks';
import { useCreateAuthorship } from '@/lib/auth/useCreateAuthorship';
import { useCustomer } from '@/lib/customer/hooks';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { createTemporaryNumber, generateId } from '@/lib/id/generateIds';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useCounterStore } from '@/store/counterStore';

export type BasketState = {
  qtyByItemId: Record<string, number>;
  customer: Customer | null;
  /** What a payment would create. Empty for an empty basket. */
  orders: Order[];
  /** Has a stable identity, so memoized tiles can receive it. */
  addItem: (menuItemId: string) => void;
  /** Removes one unit of menuItemId, by default of the item that was added last. */
  removeItem: (menuItemId?: string) => void;
  setCustomerId: (customerId: string | null) => void;
  clearBasket: () => void;
  saveSale: (method: PaymentMethod) => Promise<void>;
};

export function useBasket(menus: Menu[]): BasketState {
  const { store } = useMembership();
  const { queue } = useSyncEngine();
  const createAuthorship = useCreateAuthorship();
  const guardDoubleTap = useDoubleTapGuard();
  // One entry for each unit, in the order of the taps.
  const [itemIds, setItemIds] = useState<string[]>([]);
  const [customerId, setCustomerId] = useState<string | null>(null);
  const customer = useCustomer(customerId) ?? null;

  const qtyByItemId: Record<string, number> = {};
  for (const itemId of itemIds) qtyByItemId[itemId] = Math.min((qtyByItemId[itemId] ?? 0) + 1, LIMITS.lineQty);

  function getBasket(): CounterBasket {
    return { menus, qtyByItemId, customer, store, authorship: createAuthorship() };
  }

  function removeItem(menuItemId?: string): void {
    setItemIds((ids) => {
      const removedIndex = menuItemId ? ids.lastIndexOf(menuItemId) : ids.length - 1;
      return ids.filter((_, index) => index !== removedIndex);
    });
  }

  function clearBasket(): void {
    // A tile that is tapped while a sale is being stored starts the next sale.
    setItemIds((ids) => ids.slice(itemIds.length));
    setCustomerId(null);
  }

  async function saveSale(method: PaymentMethod): Promise<void> {
    const mutations = buildCounterSaleMutations(getBasket(), method, { generateId, createTemporaryNumber });
    const result = await queue.enqueueMutation(mutations, { waitsForServer: false });
    if (result.status === 'rejected') return showErrorToast(result.error);
    clearBasket();
    useCounterStore.setState({
      lastSaleOrderIds: mutations.filter(({ type }) => type === 'createOrder').map(({ body }) => body.id),
    });
  }

  function showLimitError(error: unknown): void {
    if (!(error instanceof DomainError)) throw error;
    showErrorToast(error);
  }

  return {
    qtyByItemId,
    customer,
    orders: previewCounterSale(getBasket()),
    addItem: useCallback((menuItemId) => setItemIds((ids) => [...ids, menuItemId]), []),
    removeItem,
    setCustomerId,
    clearBasket,
    saveSale: (method) => guardDoubleTap(() => saveSale(method)).catch(showLimitError),
  };
}
