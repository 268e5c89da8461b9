import type { MutationInput, Sale } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ErrorNotice, Field, FormDateField, FormTextField, FormTimeField, Screen } from '@/components/ui';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { saleFormSchema, toSaleFields, toSaleFormValues, type SaleFormValues } from '@/lib/sale/saleForm';

import { SaleCard } from './SaleCard';

type SaleFormProps = {
  title: string;
  submitLabel: string;
  sale: Sale;
  hasOrders: boolean;
  buildMutation: (values: SaleFormValues, initialValues: SaleFormValues) => MutationInput;
  onSaved: () => void;
};

export function SaleForm({ title, submitLabel, sale, hasOrders, buildMutation, onSaved }: SaleFormProps): ReactElement {
  const { t } = useTranslation('sales');
  const [initialValues] = useState(() => toSaleFormValues(sale));
  const { control, handleSubmit, formState } = useZodForm(saleFormSchema, initialValues);
  const { skipPrompt } = useDiscardPrompt(formState.isDirty);
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const previewFields = toSaleFields({ ...initialValues, ...useWatch({ control }) });

  function closeForm(): void {
    skipPrompt();
    onSaved();
  }

  async function saveSale(values: SaleFormValues): Promise<void> {
    await submitMutation(buildMutation(values, initialValues), { onSaved: closeForm });
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={submitError} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={handleSubmit(saveSale)} />
        </>
      }
    >
      <Field label={t('form.preview')}>
        <SaleCard sale={{ ...sale, ...previewFields, title: previewFields.title.trim() || t('form.title') }} />
      </Field>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
        />
        <View className="flex-row gap-2">
          <FormDateField control={control} name="startDate" label={t('form.startDate')} className="flex-1" />
          <FormTimeField control={control} name="startTime" label={t('form.startTime')} className="flex-1" />
        </View>
        <View className="flex-row gap-2">
          <FormDateField control={control} name="endDate" label={t('form.endDate')} className="flex-1" />
          <FormTimeField control={control} name="endTime" label={t('form.endTime')} className="flex-1" />
        </View>
        <FormDateField
          control={control}
          name="fulfilmentDate"
          label={t('form.fulfilmentDate')}
          placeholder={t('form.fulfilmentDatePlaceholder')}
          hint={t(hasOrders ? 'form.fulfilmentDateLocked' : 'form.fulfilmentDateHint')}
          isOptional
          disabled={hasOrders}
        />
      </Card>
    </Screen>
  );
}
