import { standingLineInputSchema, type StandingLine } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormMoneyField, FormNumberField, FormTextField } from '@/components/ui';
import { useZodForm } from '@/lib/form/useZodForm';

const lineFormSchema = standingLineInputSchema
  .pick({ customUnitPrice: true, note: true })
  .required()
  .extend({ qty: standingLineInputSchema.shape.qty.nullable() });

type StandingLineFormProps = {
  line: StandingLine;
  /** A qty of 0 removes the line. */
  onSubmit: (line: StandingLine) => void;
};

/** The quantity starts blank, which keeps it, so that typed digits are not appended to the previous value. */
export function StandingLineForm({ line, onSubmit }: StandingLineFormProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'pricing', 'common']);
  const { customUnitPrice, note } = line;
  const { control, handleSubmit } = useZodForm(lineFormSchema, { qty: null, customUnitPrice, note });
  const submitLine = handleSubmit((values) => onSubmit({ ...line, ...values, qty: values.qty ?? line.qty }));

  return (
    <>
      <FormNumberField
        control={control}
        name="qty"
        label={t('line.qty')}
        placeholder={String(line.qty)}
        invalidTextError={t('pricing:line.wholeQty')}
        autoFocus
      />
      <FormMoneyField
        control={control}
        name="customUnitPrice"
        label={t('line.agreedPrice')}
        placeholder={t('line.menuPrice')}
        isOptional
      />
      <FormTextField control={control} name="note" label={t('pricing:line.note')} returnKeyType="done" isOptional />
      <Button label={t('common:action.done')} onPress={submitLine} />
      <Button
        label={t('common:action.remove')}
        variant="text"
        size="small"
        onPress={() => onSubmit({ ...line, qty: 0 })}
      />
    </>
  );
}
