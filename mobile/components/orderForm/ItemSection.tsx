import { buildSearchPattern, findItemBundle, type Menu } from '@chanjang/core';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuChips } from '@/components/menu/MenuChips';
import { Button, IconButton, ListGroup, Notice, SearchField, Text } from '@/components/ui';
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
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [filter, setFilter] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  // Read once, so that a row does not move under a finger when its quantity changes.
  const [initialItemIds] = useState(() => new Set(form.preview.lines.map((line) => line.menuItemId)));

  const { menu, order, customer, preview } = form;
  const { quantities } = form.values;
  const pattern = buildSearchPattern(filter);
  const matchingItems = menu.items
    .filter(({ name }) => pattern.test(name))
    .sort((left, right) => Number(initialItemIds.has(right.id)) - Number(initialItemIds.has(left.id)));
  const visibleItems = matchingItems.filter(
    ({ id }, index) => isExpanded || index < INITIAL_ROW_COUNT || id in quantities,
  );
  const hasExcludedItems = Object.values(quantities).filter((qty) => qty > 0).length > preview.lines.length;
  const hasMenuChips = menuChoice !== undefined && menuChoice.menus.length > 1;

  function toggleFilter(): void {
    setIsFilterOpen(!isFilterOpen);
    setFilter('');
  }

  return (
    <>
      {/* The fixed height keeps the rows from moving under a finger when the link appears. */}
      <View className="-my-2 min-h-11 flex-row items-center">
        <View className="flex-1 pr-5">
          {hasMenuChips ? (
            <MenuChips {...menuChoice} menuId={menu.id} />
          ) : (
            <Text role="heading" variant="heading">
              {t('field.items')}
            </Text>
          )}
        </View>
        {!order && customer && customer.orderCount > 0 && (
          <RepeatOrderLink customer={customer} form={form} onChange={onChange} />
        )}
        {(menu.items.length >= MIN_FILTERABLE_ITEM_COUNT || isFilterOpen) && (
          <IconButton
            icon={Search}
            tone={isFilterOpen ? 'primary' : undefined}
            label={t(isFilterOpen ? 'items.closeFilter' : 'items.openFilter')}
            onPress={toggleFilter}
          />
        )}
      </View>
      {hasExcludedItems && <Notice tone="warning" message={t('items.excluded')} />}
      {isFilterOpen && <SearchField label={t('items.filter')} value={filter} onChangeText={setFilter} autoFocus />}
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
