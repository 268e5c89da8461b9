import {
  formatBundle,
  formatLineOptions,
  getUnitPrice,
  LIMITS,
  type Bundle,
  type MenuItem,
  type OrderLine,
} from '@chanjang/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ItemPrice } from '@/components/menu/ItemPrice';
import { Icon, Stepper, Text } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ChangeInput } from '@/lib/orderForm/useOrderForm';

import { ItemStockLabel } from './ItemStockLabel';
import { LineSheet } from './LineSheet';

type ItemQtyRowProps = {
  item: MenuItem;
  /** The line as it will be saved. */
  line?: OrderLine;
  /** The line of an order that is being edited. It keeps its price, and item.orderedQty already includes it. */
  savedLine?: OrderLine;
  bundle?: Bundle;
  onChange: ChangeInput;
};

/** A row of a ListGroup. Pressing the quantity opens a keypad, and pressing the name opens the options of the line. */
export const ItemQtyRow = memo(function ItemQtyRow({
  item,
  line,
  savedLine,
  bundle,
  onChange,
}: ItemQtyRowProps): ReactElement {
  const { t } = useTranslation('pricing');
  const locale = useLocale();
  const [sheetMode, setSheetMode] = useState<'qty' | 'options' | null>(null);
  const qty = line?.qty ?? 0;
  const menuPrice = savedLine ? { price: savedLine.unitPrice, salePrice: null } : item;
  const options = line ? formatLineOptions(line, locale) : null;
  const hasCustomPrice = line !== undefined && line.customUnitPrice !== null;

  return (
    <View className="flex-row items-center gap-1 pr-1.5">
      <Pressable
        role="button"
        accessibilityHint={t('line.options')}
        onPress={() => setSheetMode('options')}
        className="flex-1 py-1 pl-4 active:opacity-50"
      >
        <View className="flex-row items-center gap-1.5">
          <Text variant="bodyStrong" color={qty > 0 ? 'primaryDark' : 'text'} className="shrink">
            {item.name}
          </Text>
          {qty > 0 && <Icon icon={Pencil} size={14} color="placeholder" />}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ItemPrice item={{ price: menuPrice.price, salePrice: line?.customUnitPrice ?? menuPrice.salePrice }} />
          <ItemStockLabel item={item} addedQty={qty - (savedLine?.qty ?? 0)} />
          {bundle && !hasCustomPrice && (
            <Text variant="caption" color="success">
              {formatBundle(bundle, locale)}
            </Text>
          )}
        </View>
        {options !== null && (
          <Text variant="caption" color="primaryDark">
            {options}
          </Text>
        )}
      </Pressable>
      <Stepper
        label={item.name}
        value={qty}
        max={LIMITS.lineQty}
        onChange={(newQty) => onChange({ quantities: { [item.id]: newQty } })}
        onValuePress={() => setSheetMode('qty')}
      />
      {sheetMode && (
        <LineSheet
          itemName={item.name}
          unitPrice={getUnitPrice(menuPrice)}
          line={line}
          isQtyFirst={sheetMode === 'qty'}
          onChange={(newQty, newOptions) =>
            onChange({ quantities: { [item.id]: newQty }, lineOptions: { [item.id]: newOptions } })
          }
          onClose={() => setSheetMode(null)}
        />
      )}
    </View>
  );
});
