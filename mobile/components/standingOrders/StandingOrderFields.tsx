import { FULFILMENTS, LAST_HOLIDAY_YEAR, type Customer } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Checkbox,
  Field,
  FormDateField,
  FormMoneyField,
  FormTextField,
  FormTimeField,
  SegmentedControl,
} from '@/components/ui';
import type { StandingOrderValues } from '@/lib/standingOrder/standingOrderForm';

import { LinesField } from './LinesField';
import { WeekdaysField } from './WeekdaysField';

type StandingOrderFieldsProps = { control: Control<StandingOrderValues>; customer: Customer };

export function StandingOrderFields({ control, customer }: StandingOrderFieldsProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'orderForm', 'common']);
  const { field: fulfilment } = useController({ control, name: 'fulfilment' });
  const { field: skipsHolidays } = useController({ control, name: 'skipsHolidays' });

  return (
    <>
      <LinesField control={control} />
      <WeekdaysField control={control} />
      <Field label={t('holidays.label')} isLabelHidden hint={t('holidays.hint', { year: LAST_HOLIDAY_YEAR })}>
        <Checkbox label={t('holidays.skip')} value={skipsHolidays.value} onChange={skipsHolidays.onChange} />
      </Field>
      <FormDateField control={control} name="startsOn" label={t('field.startsOn')} />
      <FormDateField control={control} name="endsOn" label={t('field.endsOn')} placeholder={t('noEnd')} isOptional />
      <Field label={t('field.fulfilment')}>
        <SegmentedControl
          label={t('field.fulfilment')}
          options={FULFILMENTS.map((value) => ({ value, label: t(`common:fulfilment.${value}`) }))}
          value={fulfilment.value}
          onChange={fulfilment.onChange}
        />
      </Field>
      <FormTimeField control={control} name="requestedTime" label={t('field.requestedTime')} isOptional />
      {fulfilment.value === 'delivery' && (
        <>
          <FormTextField
            control={control}
            name="address"
            label={t('field.address')}
            placeholder={customer.address ?? undefined}
            hint={customer.address ? t('addressHint') : undefined}
            autoComplete="off"
            returnKeyType="done"
          />
          <FormMoneyField
            control={control}
            name="deliveryFee"
            label={t('field.deliveryFee')}
            placeholder={t('storeFee')}
            isOptional
          />
        </>
      )}
      <FormTextField
        control={control}
        name="cashReceiptNumber"
        label={t('orderForm:field.cashReceiptNumber')}
        hint={t('orderForm:payer.cashReceiptHint')}
        keyboardType="phone-pad"
        isOptional
      />
      <FormTextField control={control} name="memo" label={t('field.memo')} multiline isOptional />
    </>
  );
}
