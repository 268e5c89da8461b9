import { FULFILMENTS } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoneyField, SegmentedControl, Text, TextField } from '@/components/ui';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { ChangeInput } from '@/lib/orderForm/useOrderForm';
import type { FieldErrors } from '@/lib/orderForm/validateOrderForm';

import { RequestedTimeField } from './RequestedTimeField';

type FulfilmentSectionProps = { form: ResolvedOrderForm; errors: FieldErrors; onChange: ChangeInput };

export function FulfilmentSection({ form, errors, onChange }: FulfilmentSectionProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);
  const { values, preview } = form;

  return (
    <>
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t('field.fulfilment')}
        </Text>
        <RequestedTimeField value={values.requestedTime} onChange={(requestedTime) => onChange({ requestedTime })} />
      </View>
      <SegmentedControl
        label={t('field.fulfilment')}
        options={FULFILMENTS.map((value) => ({ value, label: t(`common:fulfilment.${value}`) }))}
        value={values.fulfilment}
        onChange={(fulfilment) => onChange({ fulfilment })}
      />
      {values.fulfilment === 'delivery' && (
        <>
          <TextField
            label={t('field.address')}
            value={values.address}
            error={errors.address}
            onChangeText={(address) => onChange({ address })}
            autoComplete="off"
            returnKeyType="done"
          />
          <MoneyField
            label={t('field.deliveryFee')}
            placeholder="0"
            value={values.deliveryFee === undefined ? preview.deliveryFee : values.deliveryFee}
            error={errors.deliveryFee}
            onChange={(deliveryFee) => onChange({ deliveryFee })}
            selectTextOnFocus
          />
        </>
      )}
    </>
  );
}
