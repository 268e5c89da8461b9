import type { ItemValues } from '@chanjang/core';
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type DishSuggestionsProps = { dishes: ItemValues[]; onSelect: (dish: ItemValues) => void };

export function DishSuggestions({ dishes, onSelect }: DishSuggestionsProps): ReactElement | null {
  const { formatWon } = useFormatters();
  if (dishes.length === 0) return null;

  return (
    <ChipRow isScrollable>
      {dishes.map((dish) => (
        <Chip key={dish.name} label={`${dish.name} · ${formatWon(dish.price)}`} onPress={() => onSelect(dish)} />
      ))}
    </ChipRow>
  );
}
