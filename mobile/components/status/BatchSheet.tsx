import { stockQtySchema, type MenuItem } from '@chanjang/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, ErrorNotice, FormNumberField, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { buildProductionMutation } from '@/lib/menu/menuMutations';

const batchFormSchema = z.object({ qty: stockQtySchema.min(1) });

type BatchSheetProps = { item: MenuItem; date: string; onClose: () => void };

/** Adds a typed quantity to producedQty, or subtracts it. Both send a delta, so other cooks' counts are preserved. */
export function BatchSheet({ item, date, onClose }: BatchSheetProps): ReactElement {
  const { t } = useTranslation('status');
  const { control, handleSubmit, formState } = useZodForm(batchFormSchema, { qty: undefined });
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const { name, orderedQty, producedQty } = item;

  async function saveDelta(delta: number): Promise<void> {
    await submitMutation(buildProductionMutation(item, delta, date), { onSaved: onClose });
  }

  return (
    <Sheet
      title={name}
      subtitle={t('batch.summary', { orderedQty, producedQty })}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="qty"
        label={t('batch.qty')}
        placeholder={t('batch.placeholder')}
        autoFocus
      />
      <ErrorNotice error={submitError} />
      <View className="flex-row gap-2">
        {producedQty > 0 && (
          <Button
            label={t('batch.subtract')}
            icon={Minus}
            variant="secondary"
            disabled={isSubmitting}
            onPress={handleSubmit(({ qty }) => saveDelta(-qty))}
          />
        )}
        <Button
          label={t('batch.add')}
          icon={Plus}
          isLoading={isSubmitting}
          className="flex-1"
          onPress={handleSubmit(({ qty }) => saveDelta(qty))}
        />
      </View>
    </Sheet>
  );
}
