import { formatNumber, getEffectiveClosingQty, type MenuItem } from '@chanjang/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RecentSalesLine } from '@/components/dishes/RecentSalesLine';
import { Photo } from '@/components/photo/Photo';
import { Badge, Text, useIsNarrowScreen } from '@/components/ui';
import { useDish } from '@/lib/dish/hooks';

import { ItemPrice } from './ItemPrice';
import { StockBadge } from './StockBadge';

const THUMBNAIL_SIZE = 48;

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
  const thumbnailUrl = useDish(item.dishId)?.thumbnailUrl;
  const isNarrow = useIsNarrowScreen();

  return (
    <View className="flex-row items-center border-b border-border bg-card pr-4">
      <Pressable
        role={onPress ? 'button' : undefined}
        accessibilityHint={onPress && t('item.edit')}
        disabled={!onPress}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2 pl-4 pr-3 active:opacity-60"
      >
        {thumbnailUrl && !isNarrow ? <Photo url={thumbnailUrl} size={THUMBNAIL_SIZE} /> : null}
        <View className="flex-1">
          <Text variant="bodyStrong">{item.name}</Text>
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
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
