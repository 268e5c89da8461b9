import { type MutationInput, saleItemInputSchema, type Menu, type MenuItem, type MenuItemInput } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { generateId } from '@/lib/id/generateIds';
import { useDishes } from '@/lib/menu/hooks';
import { buildItemUpdate } from '@/lib/menu/menuItems';
import { buildMenuMutation } from '@/lib/menu/menuMutations';

import { DeleteItemButton } from './DeleteItemButton';
import { MenuItemFields } from './MenuItemFields';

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

export function MenuItemSheet({ menu, item, onClose }: MenuItemSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const dishes = useDishes();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  // An item of a menu day is validated as a sale item whose salePrice stays null.
  const form = useZodForm(saleItemInputSchema, getDefaultValues(item));
  const { isDirty } = form.formState;
  const currentItem = menu.items.find(({ id }) => id === item?.id);
  const otherItems = menu.items.filter(({ id }) => id !== item?.id);

  function buildItemMutation(values: MenuItemInput): MutationInput {
    const input = item ? buildItemUpdate(values, item, currentItem) : { ...values, id: generateId() };
    return buildMenuMutation(menu, { items: [input] });
  }

  async function saveItemAndClose(values: MenuItemInput): Promise<void> {
    if (isDirty) await submitMutation(buildItemMutation(values), { onSaved: onClose });
    else onClose();
  }

  function resetForm(): void {
    // reset unregisters the fields, so setFocus has to precede it.
    form.setFocus('name');
    form.reset();
  }

  async function saveItemAndReset(values: MenuItemInput): Promise<void> {
    const successMessage = t('item.added', { name: values.name });
    await submitMutation(buildItemMutation(values), { successMessage, isRepeatable: true, onSaved: resetForm });
  }

  return (
    <Sheet
      title={t(item ? 'item.edit' : 'item.add')}
      subtitle={item?.sourceItemId ? t('item.clearanceLimit', { qty: item.producedQty }) : undefined}
      isDirty={isDirty}
      onClose={onClose}
    >
      <MenuItemFields
        form={form}
        hasSalePrice={menu.kind === 'sale'}
        otherItems={otherItems}
        dishes={item ? [] : dishes}
      />
      <ErrorNotice error={submitError} />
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
          onPress={form.handleSubmit(saveItemAndClose)}
        />
      </View>
      {item && <DeleteItemButton menu={menu} item={currentItem ?? item} onDone={onClose} />}
    </Sheet>
  );
}
