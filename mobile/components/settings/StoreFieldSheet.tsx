import { amountSchema, formatPhone, updateStoreRequestSchema } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormMoneyField, FormTextField, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useZodForm } from '@/lib/form/useZodForm';
import { useUpdateStore } from '@/lib/settings/hooks';

const INPUT_TYPES = {
  name: 'text',
  phone: 'tel',
  bankAccount: 'text',
  maxLinkOrderTotal: 'money',
  defaultDeliveryFee: 'money',
  minDeliverySubtotal: 'money',
  freeDeliveryThreshold: 'money',
} as const;

export type StoreField = keyof typeof INPUT_TYPES;

const blankAsZeroSchema = amountSchema
  .nullable()
  .transform((amount) => amount ?? 0)
  .optional();

const storeFormSchema = updateStoreRequestSchema.extend({
  defaultDeliveryFee: blankAsZeroSchema,
  minDeliverySubtotal: blankAsZeroSchema,
});

type StoreFieldSheetProps = { field: StoreField; onClose: () => void };

/** The request holds only `field`, so it cannot undo a change that another phone made to the rest of the store. */
export function StoreFieldSheet({ field, onClose }: StoreFieldSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { store } = useMembership();
  const { mutate: updateStore, isPending, error } = useUpdateStore({ successMessage: t('common:result.saved') });
  // An amount of 0 starts blank, so that typing does not append to it.
  const initialValue = field === 'phone' && store.phone ? formatPhone(store.phone) : store[field] || null;
  const { control, handleSubmit, formState } = useZodForm(storeFormSchema, { [field]: initialValue });

  const saveField = handleSubmit((request) => updateStore(request, { onSuccess: onClose }));
  const inputType = INPUT_TYPES[field];
  const label = t(`field.${field}.label`);
  const inputProps = {
    control,
    name: field,
    label,
    isLabelHidden: true,
    placeholder: t(`field.${field}.placeholder`),
    autoFocus: true,
  };

  return (
    <Sheet title={label} subtitle={t(`field.${field}.hint`)} isDirty={formState.isDirty} onClose={onClose}>
      {inputType === 'money' ? (
        <FormMoneyField {...inputProps} />
      ) : (
        <FormTextField {...inputProps} inputMode={inputType} />
      )}
      <ErrorNotice error={error} />
      <Button label={t('common:action.save')} isLoading={isPending} onPress={formState.isDirty ? saveField : onClose} />
    </Sheet>
  );
}
