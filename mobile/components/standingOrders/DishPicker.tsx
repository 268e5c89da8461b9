import { buildSearchPattern, listDishItems, toDishKey, type DishItem } from '@chanjang/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SearchField, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useReplica } from '@/lib/sync/replicaHooks';

const MAX_DISH_COUNT = 6;

type DishPickerProps = { onSelect: (item: DishItem) => void };

/** A search of the catalog with the first matches under it, one row for each size. */
export function DishPicker({ onSelect }: DishPickerProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { formatWon } = useFormatters();
  const [query, setQuery] = useState('');
  const dishes = useReplica((replica) => replica.dishes.listBy('status', 'active'));
  const matches = useMemo(() => {
    const pattern = buildSearchPattern(query);
    return dishes.filter((dish) => [dish.name, ...dish.aliases].some((name) => pattern.test(name)));
  }, [dishes, query]);

  return (
    <>
      <SearchField label={t('line.search')} value={query} onChangeText={setQuery} />
      {matches.length === 0 ? (
        <Text color="textMuted">{t('line.noMatch')}</Text>
      ) : (
        <ListGroup>
          {matches
            .slice(0, MAX_DISH_COUNT)
            .flatMap(listDishItems)
            .map((item) => (
              <ListRow
                key={toDishKey(item)}
                label={item.name}
                value={formatWon(item.price)}
                onPress={() => onSelect(item)}
              />
            ))}
          {matches.length > MAX_DISH_COUNT && (
            <Text variant="caption" color="textMuted" className="px-4 py-2.5">
              {t('line.moreMatches', { qty: matches.length - MAX_DISH_COUNT })}
            </Text>
          )}
        </ListGroup>
      )}
    </>
  );
}
