import { nameSchema, type UpdateCategoriesRequest } from '@chanjang/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionLink, Button, ErrorNotice, FormTextField, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useConfirm } from '@/lib/services/useConfirm';

type CategorySheetProps = { category: string; onClose: () => void };

const categoryFormSchema = z.object({ name: nameSchema });

export function CategorySheet({ category, onClose }: CategorySheetProps): ReactElement {
  const { t } = useTranslation(['dishes', 'common']);
  const requestConfirmation = useConfirm();
  const { control, handleSubmit, formState } = useZodForm(categoryFormSchema, { name: category });
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();

  async function saveCategories(body: UpdateCategoriesRequest): Promise<void> {
    await submitMutation({ type: 'updateCategories', body }, { onSaved: onClose });
  }

  async function deleteCategory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('categories.deleteConfirmation', { category }),
      message: t('categories.deleteExplanation'),
      confirmLabel: t('common:action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await saveCategories({ deletedName: category });
  }

  return (
    <Sheet title={t('categories.edit')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('field.category')}
        hint={t('categories.renameHint')}
        autoCorrect={false}
      />
      <ErrorNotice error={submitError} />
      <Button
        label={t('common:action.save')}
        isLoading={isSubmitting}
        onPress={handleSubmit(({ name }) => saveCategories({ renamed: { from: category, to: name } }))}
      />
      <ActionLink
        color="danger"
        className="-my-2 self-center"
        action={{ label: t('categories.delete'), icon: Trash, onPress: deleteCategory }}
      />
    </Sheet>
  );
}
