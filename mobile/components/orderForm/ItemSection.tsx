import { buildSearchPattern, findItemBundle, type Menu } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuChips } from '@/components/menu/MenuChips';
import { Button, ListGroup, Notice, SearchField, Text } from '@/components/ui';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { ChangeInput } from '@/lib/orderForm/useOrderForm';

import { ItemQtyRow } from './ItemQtyRow';
import { RepeatOrderLink } from './RepeatOrderLink';

const MIN_FILTERABLE_ITEM_COUNT = 7;
/** The rows share the form's scroll view, so a longer menu shows the rest through the filter or on request. */
const INITIAL_ROW_COUNT = 40;

export type MenuChoice = { menus: Menu[]; onChange: (menuId: string) => void };

type ItemSectionProps = { form: ResolvedOrderForm; menuChoice?: MenuChoice; onChange: ChangeInput };

export function ItemSection({ form, menuChoice, onChange }: ItemSectionProps): ReactElement {
  const { t } = useTranslation('orderForm');
  const [filter, setFilter] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);

  const { menu, order, customer, preview } = form;
  const { quantities } = form.values;
  const pattern = buildSearchPattern(filter);
  const matchingItems = menu.items.filter(({ name }) => pattern.test(name));
  const visibleItems = matchingItems.filter(
    ({ id }, index) => isExpanded || index < INITIAL_ROW_COUNT || id in quantities,
  );
  const hasExcludedItems = Object.values(quantities).filter((qty) => qty > 0).length > preview.lines.length;

  return (
    <>
      {/* The fixed height keeps the rows from moving under a finger when the link appears. */}
      <View className="-mb-2 min-h-11 flex-row items-center justify-between">
        <Text role="heading" variant="heading">
          {t('field.items')}
        </Text>
        {!order && customer && customer.orderCount > 0 && (
          <RepeatOrderLink customer={customer} form={form} onChange={onChange} />
        )}
      </View>
      {menuChoice && <MenuChips {...menuChoice} menuId={menu.id} />}
      {hasExcludedItems && <Notice tone="warning" message={t('items.excluded')} />}
      {(menu.items.length >= MIN_FILTERABLE_ITEM_COUNT || filter !== '') && (
        <SearchField label={t('items.filter')} value={filter} onChangeText={setFilter} />
      )}
      <ListGroup>
        {visibleItems.map((item) => (
          <ItemQtyRow
            key={item.id}
            item={item}
            line={preview.lines.find(({ menuItemId }) => menuItemId === item.id)}
            savedLine={order?.lines.find(({ menuItemId }) => menuItemId === item.id)}
            bundle={findItemBundle(preview.bundles, item.id)}
            onChange={onChange}
          />
        ))}
        {visibleItems.length < matchingItems.length && (
          <Button
            variant="text"
            label={t('items.showAll', { qty: matchingItems.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {matchingItems.length === 0 && (
          <Text color="textMuted" className="p-4">
            {t('items.noMatch')}
          </Text>
        )}
      </ListGroup>
    </>
  );
}
