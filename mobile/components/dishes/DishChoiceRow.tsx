import type { Dish } from '@chanjang/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, CheckMark, Text } from '@/components/ui';
import { useServings } from '@/lib/dish/hooks';
import { useFormatPrices } from '@/lib/dish/useFormatPrices';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

type DishChoiceRowProps = {
  dish: Dish;
  /** The date of the menu. */
  date: string;
  isChecked: boolean;
  hasOrders: boolean;
  onChange: (dishId: string, isChecked: boolean) => void;
};

export const DishChoiceRow = memo(function DishChoiceRow({
  dish,
  date,
  isChecked,
  hasOrders,
  onChange,
}: DishChoiceRowProps): ReactElement {
  const { t } = useTranslation('dishes');
  const { formatBusinessDate } = useFormatters();
  const prices = useFormatPrices()(dish);
  const [lastServing] = useServings(dish.id, date);
  const lastServed = lastServing
    ? t('choose.lastServed', { date: formatBusinessDate(lastServing.date) })
    : t('choose.neverServed');

  return (
    <Pressable
      role="checkbox"
      aria-label={dish.name}
      aria-checked={isChecked}
      accessibilityHint={joinDetails([prices, hasOrders ? t('choose.hasOrders') : lastServed])}
      disabled={hasOrders}
      onPress={() => onChange(dish.id, !isChecked)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-background"
    >
      <View className={hasOrders ? 'opacity-40' : undefined}>
        <CheckMark isChecked={isChecked} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{dish.name}</Text>
        <Text variant="caption" color="textMuted">
          {prices}
        </Text>
      </View>
      {hasOrders ? (
        <Badge label={t('choose.hasOrders')} tone="info" />
      ) : (
        <Text variant="caption" color="textMuted" className="max-w-[45%] text-right">
          {lastServed}
        </Text>
      )}
    </Pressable>
  );
});
