import { LIMITS, type MenuItem, type OrderLine } from '@chanjang/core';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ItemPrice } from '@/components/menu/ItemPrice';
import { Stepper, Text } from '@/components/ui';

import { ItemStockLabel } from './ItemStockLabel';
import { QtySheet } from './QtySheet';

type ItemQtyRowProps = {
  item: MenuItem;
  qty: number;
  /** The line of an order that is being edited. It keeps its price, and item.orderedQty already includes it. */
  savedLine?: OrderLine;
  onChange: (menuItemId: string, qty: number) => void;
};

/** A row of a ListGroup. Pressing the quantity opens a keypad. */
export const ItemQtyRow = memo(function ItemQtyRow({ item, qty, savedLine, onChange }: ItemQtyRowProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);
  const changeQty = (newQty: number): void => onChange(item.id, newQty);

  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-2.5">
      <View className="flex-1">
        <Text variant="bodyStrong" color={qty > 0 ? 'primaryDark' : 'text'}>
          {item.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ItemPrice item={savedLine ? { price: savedLine.unitPrice, salePrice: null } : item} />
          <ItemStockLabel item={item} addedQty={qty - (savedLine?.qty ?? 0)} />
        </View>
      </View>
      <Stepper
        label={item.name}
        value={qty}
        max={LIMITS.lineQty}
        onChange={changeQty}
        onValuePress={() => setIsTyping(true)}
      />
      {isTyping && <QtySheet itemName={item.name} qty={qty} onChange={changeQty} onClose={() => setIsTyping(false)} />}
    </View>
  );
});
