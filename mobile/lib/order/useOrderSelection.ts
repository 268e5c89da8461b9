import type { Order } from '@chanjang/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export type OrderSelection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Only listed orders, so an action never reaches one that a filter hides. */
  selectedOrders: Order[];
  /** Enters selection mode with exactly `orders` selected. */
  selectOrders: (orders: Order[]) => void;
  /** Enters selection mode if necessary. Its identity is stable. */
  toggleOrder: (orderId: string) => void;
  endSelection: () => void;
};

export function useOrderSelection(listedOrders: Order[]): OrderSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggleOrder = useCallback((orderId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (ids.has(orderId)) ids.delete(orderId);
      else ids.add(orderId);
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    selectedOrders: listedOrders.filter((order) => selectedIds?.has(order.id)),
    selectOrders: (orders) => setSelectedIds(new Set(orders.map((order) => order.id))),
    toggleOrder,
    endSelection: () => setSelectedIds(null),
  };
}
