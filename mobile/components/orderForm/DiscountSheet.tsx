import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AmountRow, Button, FormNumberField, SegmentedControl, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form/useZodForm';
import {
  calculateManualDiscount,
  DISCOUNT_UNITS,
  NO_DISCOUNT,
  type DiscountInput,
} from '@/lib/orderForm/discountInput';

const MAX_PERCENT = 100;

function createDiscountSchema(netSubtotal: number): z.ZodType<DiscountInput, DiscountInput> {
  return z.discriminatedUnion('unit', [
    z.object({ unit: z.literal('won'), value: z.number().max(netSubtotal) }),
    z.object({ unit: z.literal('percent'), value: z.number().max(MAX_PERCENT) }),
  ]);
}

type DiscountSheetProps = {
  discount: DiscountInput;
  netSubtotal: number;
  onChange: (discount: DiscountInput) => void;
  onClose: () => void;
};

export function DiscountSheet({ discount, netSubtotal, onChange, onClose }: DiscountSheetProps): ReactElement {
  const { t } = useTranslation(['pricing', 'common', 'ui']);
  const schema = createDiscountSchema(netSubtotal);
  const { control, handleSubmit } = useZodForm(schema, { unit: discount.unit, value: discount.value || undefined });
  const { value: unit, onChange: changeUnit } = useController({ control, name: 'unit' }).field;
  const typedDiscount = schema.safeParse(useWatch({ control })).data ?? NO_DISCOUNT;

  function submitDiscount(newDiscount: DiscountInput): void {
    onChange(newDiscount);
    onClose();
  }

  return (
    <Sheet title={t('discount.title')} subtitle={t('discount.explanation')} onClose={onClose}>
      <SegmentedControl
        label={t('discount.unitLabel')}
        options={DISCOUNT_UNITS.map((value) => ({ value, label: t(`discount.unit.${value}`) }))}
        value={unit}
        onChange={changeUnit}
      />
      <FormNumberField
        control={control}
        name="value"
        label={t(`discount.value.${unit}`)}
        suffix={unit === 'won' ? t('ui:wonUnit') : '%'}
        autoFocus
        onSubmitEditing={handleSubmit(submitDiscount)}
      />
      <AmountRow
        variant="strong"
        label={t('discount.result')}
        value={netSubtotal - calculateManualDiscount(typedDiscount, netSubtotal)}
      />
      <Button label={t('common:action.done')} onPress={handleSubmit(submitDiscount)} />
      {discount.value > 0 && (
        <Button variant="text" label={t('discount.remove')} onPress={() => submitDiscount(NO_DISCOUNT)} />
      )}
    </Sheet>
  );
}
