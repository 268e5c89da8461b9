import type { Dish } from '@chanjang/core';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';

import { Photo } from '@/components/photo/Photo';
import { IconTile, ListRow } from '@/components/ui';
import { useFormatPrices } from '@/lib/dish/useFormatPrices';

type DishRowProps = { dish: Dish; onPress: () => void };

const THUMBNAIL_SIZE = 48;

export function DishRow({ dish, onPress }: DishRowProps): ReactElement {
  const formatPrices = useFormatPrices();
  return (
    <ListRow
      label={dish.name}
      hint={formatPrices(dish)}
      leading={
        dish.thumbnailUrl ? (
          <Photo url={dish.thumbnailUrl} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile icon={Soup} tone="neutral" size={THUMBNAIL_SIZE} />
        )
      }
      onPress={onPress}
    />
  );
}
