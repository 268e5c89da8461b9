import { LIMITS } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormNumberField, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form/useZodForm';

const qtyFormSchema = z.object({ qty: z.number().max(LIMITS.lineQty).nullable() });

type QtySheetProps = { itemName: string; qty: number; onChange: (qty: number) => void; onClose: () => void };

/**
 * The field starts blank, which leaves `qty` unchanged. iOS ignores `selectTextOnFocus` with `autoFocus`, so typed
 * digits would be appended to a prefilled value.
 */
export function QtySheet({ itemName, qty, onChange, onClose }: QtySheetProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);
  const { control, handleSubmit } = useZodForm(qtyFormSchema, { qty: null });
  const submitQty = handleSubmit((values) => {
    if (values.qty !== null) onChange(values.qty);
    onClose();
  });

  return (
    <Sheet title={itemName} onClose={onClose}>
      <FormNumberField
        control={control}
        name="qty"
        label={t('field.qty')}
        placeholder={String(qty)}
        autoFocus
        onSubmitEditing={() => submitQty()}
      />
      <Button label={t('common:action.done')} onPress={submitQty} />
    </Sheet>
  );
}
