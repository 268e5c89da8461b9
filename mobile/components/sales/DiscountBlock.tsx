import { calculateDiscountPercent, type MenuItem } from '@chanjang/core';
import { clsx } from 'clsx';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

type DiscountBlockProps = { items: MenuItem[]; isEnded: boolean };

/** The left part of a SaleCard: the largest discount of `items`, between two notches. */
export function DiscountBlock({ items, isEnded }: DiscountBlockProps): ReactElement {
  const { t } = useTranslation('sales');
  const percents = items.map(calculateDiscountPercent);
  const maxPercent = Math.max(0, ...percents);

  return (
    <View className={clsx('min-w-20 items-center justify-center px-2', isEnded ? 'bg-neutral' : 'bg-primary-dark')}>
      {percents.some((percent) => percent < maxPercent) && (
        <Text variant="badge" color="white">
          {t('card.upTo')}
        </Text>
      )}
      {maxPercent === 0 ? (
        <Icon icon={TicketPercent} size={30} color="white" />
      ) : (
        <>
          <Text variant="figure" color="white">{`${maxPercent}%`}</Text>
          <Text variant="badge" color="white">
            {t('card.off')}
          </Text>
        </>
      )}
      <View className="absolute -right-2 -top-2 h-4 w-4 rounded-full bg-background" />
      <View className="absolute -bottom-2 -right-2 h-4 w-4 rounded-full bg-background" />
    </View>
  );
}
