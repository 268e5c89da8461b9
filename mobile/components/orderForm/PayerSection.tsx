import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionLink, TextField } from '@/components/ui';
import type { OrderFormValues } from '@/lib/orderForm/resolveOrderForm';
import type { ChangeInput } from '@/lib/orderForm/useOrderForm';
import type { FieldErrors } from '@/lib/orderForm/validateOrderForm';

type PayerSectionProps = { values: OrderFormValues; errors: FieldErrors; onChange: ChangeInput };

/** Starts as a link unless one of its fields has a value. */
export function PayerSection({ values, errors, onChange }: PayerSectionProps): ReactElement {
  const { t } = useTranslation('orderForm');
  const [isExpanded, setIsExpanded] = useState(values.payerName !== '' || values.cashReceiptNumber !== '');

  if (!isExpanded) {
    return (
      <ActionLink
        action={{ label: t('payer.expand'), icon: Plus, onPress: () => setIsExpanded(true) }}
        className="-my-2 self-start"
      />
    );
  }
  return (
    <>
      <TextField
        label={t('field.payerName')}
        hint={t('payer.nameHint')}
        value={values.payerName}
        error={errors.payerName}
        onChangeText={(payerName) => onChange({ payerName })}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        isOptional
      />
      <TextField
        label={t('field.cashReceiptNumber')}
        hint={t('payer.cashReceiptHint')}
        value={values.cashReceiptNumber}
        error={errors.cashReceiptNumber}
        onChangeText={(cashReceiptNumber) => onChange({ cashReceiptNumber })}
        autoComplete="off"
        inputMode="tel"
        isOptional
      />
    </>
  );
}
