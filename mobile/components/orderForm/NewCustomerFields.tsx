import type { Customer } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, TextField } from '@/components/ui';
import type { CustomerChoice } from '@/lib/orderForm/orderInput';
import type { FieldErrors } from '@/lib/orderForm/validateOrderForm';

type NewCustomerFieldsProps = {
  choice: Extract<CustomerChoice, { kind: 'new' }>;
  /** The customer who already has the typed phone number. */
  knownCustomer: Customer | null;
  errors: FieldErrors;
  onChange: (choice: CustomerChoice) => void;
};

export function NewCustomerFields({ choice, knownCustomer, errors, onChange }: NewCustomerFieldsProps): ReactElement {
  const { t } = useTranslation('orderForm');

  return (
    <Card className="gap-3">
      <TextField
        label={t('field.customerName')}
        value={choice.name}
        error={errors.customerName}
        onChangeText={(name) => onChange({ ...choice, name })}
        autoFocus={choice.name === '' && choice.phone === ''}
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        label={t('field.customerPhone')}
        value={choice.phone}
        error={errors.customerPhone}
        onChangeText={(phone) => onChange({ ...choice, phone })}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
        isOptional
      />
      {knownCustomer && <Notice message={t('customer.knownPhone', { name: knownCustomer.name })} />}
    </Card>
  );
}
