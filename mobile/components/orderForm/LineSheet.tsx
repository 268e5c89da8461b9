import {
  DEFAULT_LINE_OPTIONS,
  formatNumber,
  LIMITS,
  lineOptionsSchema,
  withReason,
  type LineOptions,
  type OrderLine,
} from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionLink, Button, FormMoneyField, FormNumberField, FormTextField, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form/useZodForm';

const qtySchema = z.number().max(LIMITS.lineQty).nullable();

const lineFormSchema = lineOptionsSchema
  .required()
  .extend({ qty: qtySchema, freeQty: qtySchema.transform((freeQty) => freeQty ?? 0) })
  .refine(({ qty, freeQty }) => !qty || freeQty <= qty, withReason('freeQtyAboveQty', 'freeQty'));

type LineSheetProps = {
  itemName: string;
  /** The price that applies without a customUnitPrice. */
  unitPrice: number;
  /** Undefined while the item is not in the order. */
  line?: OrderLine;
  /** Starts with the keypad open on the quantity, and the options behind a link. */
  isQtyFirst: boolean;
  onChange: (qty: number, options: LineOptions) => void;
  onClose: () => void;
};

/**
 * The quantity starts blank, which keeps it unless the options need more. iOS ignores `selectTextOnFocus` with
 * `autoFocus`, so typed digits would be appended to a prefilled value.
 */
export function LineSheet({ itemName, unitPrice, line, isQtyFirst, onChange, onClose }: LineSheetProps): ReactElement {
  const { t } = useTranslation(['pricing', 'orderForm', 'common']);
  const [hasOptionFields, setHasOptionFields] = useState(!isQtyFirst);
  const { qty, freeQty, customUnitPrice, note } = line ?? { qty: 0, ...DEFAULT_LINE_OPTIONS };
  const defaultValues = { qty: null, freeQty: freeQty || null, customUnitPrice, note: note ?? '' };
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useZodForm(lineFormSchema, defaultValues);
  const submitLine = handleSubmit(({ qty: typedQty, ...options }) => {
    const minQty = options.customUnitPrice === null && options.note === null ? 0 : 1;
    onChange(typedQty ?? Math.max(qty, options.freeQty, minQty), options);
    onClose();
  });

  return (
    <Sheet title={itemName} isDirty={hasOptionFields && isDirty} onClose={onClose}>
      <FormNumberField
        control={control}
        name="qty"
        label={t('orderForm:field.qty')}
        placeholder={String(qty)}
        invalidTextError={t('line.wholeQty')}
        autoFocus={isQtyFirst}
        onSubmitEditing={() => submitLine()}
      />
      {hasOptionFields ? (
        <>
          <FormNumberField
            control={control}
            name="freeQty"
            label={t('line.freeQty')}
            hint={t('line.freeQtyHint')}
            placeholder="0"
          />
          <FormMoneyField
            control={control}
            name="customUnitPrice"
            label={t('line.customUnitPrice')}
            hint={t('line.customUnitPriceHint')}
            placeholder={formatNumber(unitPrice)}
          />
          <FormTextField
            control={control}
            name="note"
            label={t('line.note')}
            placeholder={t('line.notePlaceholder')}
            returnKeyType="done"
          />
        </>
      ) : (
        <ActionLink action={{ label: t('line.options'), onPress: () => setHasOptionFields(true) }} className="-my-2" />
      )}
      <Button label={t('common:action.done')} onPress={submitLine} />
    </Sheet>
  );
}
