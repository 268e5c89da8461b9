/** @jsxRuntime automatic */
import { formatTimeOfDay, type Fulfilment } from '@chanjang/core';
import type { ReactNode } from 'react';
import { getTimeFieldName } from '../orderForm/fieldNames';
import { usePage } from '../pageContext';
import type { FormSectionProps } from './sectionProps';
import { SelectField } from './SelectField';

type TimeFieldProps = FormSectionProps & { fulfilment: Fulfilment };

export function TimeField({ fulfilment, menu, values, errors }: TimeFieldProps): ReactNode {
  const { locale, text } = usePage();
  const name = getTimeFieldName(fulfilment);
  const times = menu.offeredTimes[fulfilment];
  // The field stays for its error when the last time of the day has just passed.
  if (times.length === 0 && !errors.fieldErrors[name]) return null;
  return (
    <SelectField
      name={name}
      label={text.form.times[fulfilment]}
      blankLabel={text.form.anyTime}
      options={times.map((time) => ({ value: time, label: formatTimeOfDay(time, locale) }))}
      defaultValue={values[name]}
      errors={errors}
    />
  );
}
