import { findItemBundle, removeBundleItems, type Bundle, type Menu } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, FormMoneyField, FormNumberField, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { createBundleFormSchema } from '@/lib/menu/bundleForm';
import { buildMenuMutation } from '@/lib/menu/menuMutations';

import { BundleItemsField } from './BundleItemsField';

const NEW_BUNDLE = { qty: 3, menuItemIds: [] };

type BundleSheetProps = {
  menu: Menu;
  /** The bundle to edit. Without it the sheet adds one. */
  bundle?: Bundle;
  onClose: () => void;
};

export function BundleSheet({ menu, bundle, onClose }: BundleSheetProps): ReactElement {
  const { t } = useTranslation(['pricing', 'common']);
  const otherBundles = removeBundleItems(menu.bundles, bundle?.menuItemIds ?? []);
  // `menu` includes the new bundle as soon as the save is queued, which must not empty the list.
  const [items] = useState(() => menu.items.filter(({ id }) => !findItemBundle(otherBundles, id)));
  const { control, handleSubmit, formState } = useZodForm(createBundleFormSchema(items), bundle ?? NEW_BUNDLE);
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();

  async function saveBundles(bundles: Bundle[]): Promise<void> {
    await submitMutation(buildMenuMutation(menu, { bundles }), { onSaved: onClose });
  }

  const saveBundle = handleSubmit((values) =>
    saveBundles([...removeBundleItems(otherBundles, values.menuItemIds), values]),
  );

  return (
    <Sheet title={t('bundle.title')} subtitle={t('bundle.explanation')} isDirty={formState.isDirty} onClose={onClose}>
      <View className="flex-row gap-3">
        <FormNumberField control={control} name="qty" label={t('bundle.qty')} selectTextOnFocus className="flex-1" />
        <FormMoneyField control={control} name="price" label={t('bundle.price')} className="flex-[2]" />
      </View>
      <BundleItemsField control={control} items={items} />
      <ErrorNotice error={submitError} />
      <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={saveBundle} />
      {bundle && (
        <Button
          variant="text"
          label={t('bundle.delete')}
          disabled={isSubmitting}
          onPress={() => saveBundles(otherBundles)}
        />
      )}
    </Sheet>
  );
}
