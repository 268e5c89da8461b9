import {
  omitStandingItems,
  saleItemInputSchema,
  splitItemName,
  toComparisonKey,
  type Menu,
  type MenuChanges,
  type MenuItem,
  type MenuItemInput,
  type MutationInput,
  type WithItemIds,
} from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecentSalesTable } from '@/components/dishes/RecentSalesTable';
import { Button, ErrorNotice, Sheet } from '@/components/ui';
import { useDishItems } from '@/lib/dish/hooks';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { generateId } from '@/lib/id/generateIds';
import { buildItemUpdate } from '@/lib/menu/menuItems';
import { buildMenuMutation } from '@/lib/menu/menuMutations';

import { DeleteItemButton } from './DeleteItemButton';
import { EditDishLink } from './EditDishLink';
import { HiddenItemNotice } from './HiddenItemNotice';
import { MenuItemFields } from './MenuItemFields';
import { SameDishQuestion } from './SameDishQuestion';

type MenuItemSheetProps = {
  menu: Menu;
  /** The item as it was when the sheet opened. Without it, the sheet adds items. */
  item?: MenuItem;
  onClose: () => void;
};

function getDefaultValues(item?: MenuItem): Partial<MenuItemInput> {
  return {
    name: item?.name ?? '',
    description: item?.description ?? '',
    price: item?.price,
    salePrice: item?.salePrice ?? null,
    closingQty: item?.closingQty ?? null,
  };
}

function buildAddition(values: MenuItemInput): WithItemIds<MenuChanges> {
  return { items: [{ ...values, id: generateId() }] };
}

/**
 * `item` keeps its orders. Unless another dish has the new name, it also keeps its dish, which gets that name as an
 * alias so that a later menu finds it.
 */
function buildRenamingMutations(
  menu: Menu,
  values: MenuItemInput,
  item: MenuItem,
  namedDishId: string | undefined,
): MutationInput[] {
  const dishId = namedDishId ?? item.dishId;
  const renaming = buildMenuMutation(menu, { itemUpdates: [{ ...buildItemUpdate(values, item), dishId }] });
  if (namedDishId || !dishId) return [renaming];
  const addedAlias = splitItemName(values.name).dishName;
  return [renaming, { type: 'updateDish', dishId, dishName: item.name, body: { addedAlias } }];
}

/** `item` keeps its name and its orders, and becomes sold out. */
function buildReplacement(values: MenuItemInput, item: MenuItem): WithItemIds<MenuChanges> {
  return { ...buildAddition(values), itemUpdates: [{ id: item.id, soldOut: true }] };
}

export function MenuItemSheet({ menu, item, onClose }: MenuItemSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const dishItems = useDishItems();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  // An item of a menu day is validated as a sale item whose salePrice stays null.
  const form = useZodForm(saleItemInputSchema, getDefaultValues(item));
  const { isDirty } = form.formState;
  const [isConfirmingRename, setIsConfirmingRename] = useState(false);
  const currentItem = menu.items.find(({ id }) => id === item?.id);
  const otherItems = omitStandingItems(menu).items.filter(({ id }) => id !== item?.id);
  const typedName = useWatch({ control: form.control, name: 'name' }).trim();
  const namedDishItem = dishItems.find(({ name }) => name === typedName);
  const salesSubject = item ?? namedDishItem;

  async function saveAndClose(changes: WithItemIds<MenuChanges>): Promise<void> {
    await submitMutation(buildMenuMutation(menu, changes), { onSaved: onClose });
  }

  async function saveItem(values: MenuItemInput): Promise<void> {
    if (!isDirty) return onClose();
    if (!item) return saveAndClose(buildAddition(values));
    const isRenamed = toComparisonKey(values.name) !== toComparisonKey(item.name);
    if (isRenamed && currentItem?.orderedQty) return setIsConfirmingRename(true);
    return saveAndClose({ itemUpdates: [{ ...buildItemUpdate(values, item), expectsNoOrders: isRenamed }] });
  }

  function resetForm(): void {
    // reset unregisters the fields, so setFocus has to precede it.
    form.setFocus('name');
    form.reset();
  }

  async function saveItemAndReset(values: MenuItemInput): Promise<void> {
    const successMessage = t('item.added', { name: values.name });
    await submitMutation(buildMenuMutation(menu, buildAddition(values)), {
      successMessage,
      isRepeatable: true,
      onSaved: resetForm,
    });
  }

  return (
    <Sheet
      title={t(item ? 'item.edit' : 'item.add')}
      subtitle={item?.sourceItemId ? t('item.clearanceLimit', { qty: item.producedQty }) : undefined}
      isDirty={isDirty}
      onClose={onClose}
    >
      {currentItem?.hiddenReason && <HiddenItemNotice menu={menu} itemId={currentItem.id} />}
      <MenuItemFields
        form={form}
        hasSalePrice={menu.kind === 'sale'}
        otherItems={otherItems}
        dishes={item ? [] : dishItems}
        recentSales={
          menu.kind === 'day' && salesSubject && <RecentSalesTable subject={salesSubject} beforeDate={menu.date} />
        }
      />
      {currentItem?.dishId && <EditDishLink dishId={currentItem.dishId} />}
      <ErrorNotice error={submitError} />
      {item && isConfirmingRename ? (
        <SameDishQuestion
          item={currentItem ?? item}
          disabled={isSubmitting}
          onSameDish={form.handleSubmit((values) =>
            submitMutation(buildRenamingMutations(menu, values, item, namedDishItem?.dishId), { onSaved: onClose }),
          )}
          onDifferentDish={form.handleSubmit((values) => saveAndClose(buildReplacement(values, item)))}
        />
      ) : (
        <View className="flex-row gap-2">
          {!item && (
            <Button
              label={t('item.saveAndAdd')}
              variant="secondary"
              disabled={isSubmitting}
              className="flex-[2]"
              onPress={form.handleSubmit(saveItemAndReset)}
            />
          )}
          <Button
            label={t('common:action.save')}
            isLoading={isSubmitting}
            className="flex-1"
            onPress={form.handleSubmit(saveItem)}
          />
        </View>
      )}
      {item && <DeleteItemButton menu={menu} item={currentItem ?? item} onDone={onClose} />}
    </Sheet>
  );
}
