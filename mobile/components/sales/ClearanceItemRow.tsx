import { calculateSalePrice, calculateSurplusQty, formatNumber, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemPrice } from '@/components/menu/ItemPrice';
import { Checkbox } from '@/components/ui';

type ClearanceItemRowProps = {
  item: MenuItem;
  discountPercent: number;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
};

export function ClearanceItemRow({ item, discountPercent, isSelected, onChange }: ClearanceItemRowProps): ReactElement {
  const { t } = useTranslation('sales');
  const { name, price } = item;
  const qtyText = t('clearance.qty', { qty: formatNumber(calculateSurplusQty(item)) });

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Checkbox label={`${name} ${qtyText}`} value={isSelected} onChange={onChange} />
      </View>
      <ItemPrice item={{ price, salePrice: isSelected ? calculateSalePrice(price, discountPercent) : null }} />
    </View>
  );
}
