import type { Order } from '@chanjang/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export type OrderSelection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Includes the orders that were selected under an earlier search or filter. */
  selectedOrders: Order[];
  /** The number of selectedOrders that are not listed. */
  hiddenCount: number;
  /** Enters selection mode, and selects exactly `orders` among the listed ones. */
  selectOrders: (orders: Order[]) => void;
  /** Enters selection mode if necessary. Its identity is stable. */
  toggleOrder: (orderId: string) => void;
  endSelection: () => void;
};

export function useOrderSelection(allOrders: Order[], listedOrders: Order[]): OrderSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const selectedOrders = allOrders.filter((order) => selectedIds?.has(order.id));
  const listedIds = new Set(listedOrders.map((order) => order.id));
  const hiddenOrders = selectedOrders.filter((order) => !listedIds.has(order.id));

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
    selectedOrders,
    hiddenCount: hiddenOrders.length,
    selectOrders: (orders) => setSelectedIds(new Set([...hiddenOrders, ...orders].map((order) => order.id))),
    toggleOrder,
    endSelection: () => setSelectedIds(null),
  };
}
