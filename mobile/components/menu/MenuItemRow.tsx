import { formatNumber, getEffectiveClosingQty, type MenuItem } from '@chanjang/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RecentSalesLine } from '@/components/dishes/RecentSalesLine';
import { Badge, Card, Text } from '@/components/ui';

import { ItemPrice } from './ItemPrice';
import { StockBadge } from './StockBadge';

type MenuItemRowProps = {
  item: MenuItem;
  /** The date of the item's menu day. A sale has none. */
  date?: string;
  isDuplicate: boolean;
  trailing: ReactNode;
  onPress?: () => void;
};

export function MenuItemRow({ item, date, isDuplicate, trailing, onPress }: MenuItemRowProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const closingQty = getEffectiveClosingQty(item);

  return (
    <Card isPadded={false} className="flex-row items-center pr-4">
      <Pressable
        role={onPress ? 'button' : undefined}
        accessibilityHint={onPress && t('item.edit')}
        disabled={!onPress}
        onPress={onPress}
        className="flex-1 gap-0.5 py-3 pl-4 pr-3 active:opacity-60"
      >
        <Text variant="heading">{item.name}</Text>
        {item.description !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {item.description}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <ItemPrice item={item} />
          <Text variant="caption" color="textMuted">
            {closingQty === null
              ? t('common:stock.unlimited')
              : t('item.closingQtyValue', { qty: formatNumber(closingQty) })}
          </Text>
          <StockBadge item={item} />
          {item.hiddenReason && <Badge label={t(`hidden.badge.${item.hiddenReason}`)} tone="info" />}
          {isDuplicate && <Badge label={t('duplicate.badge')} tone="warning" />}
        </View>
        {date !== undefined && <RecentSalesLine subject={item} beforeDate={date} />}
      </Pressable>
      {trailing}
    </Card>
  );
}
