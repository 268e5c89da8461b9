/** @jsxRuntime automatic */
import { formatWon } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { FieldError } from './FieldError';
import { FulfilmentOption } from './FulfilmentOption';
import type { FormSectionProps } from './sectionProps';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { TimeField } from './TimeField';

export function FulfilmentSection(props: FormSectionProps): ReactNode {
  const { menu, values, errors } = props;
  const { locale, text } = usePage();
  const { isDeliveryEnabled, defaultDeliveryFee, deliveryRegions } = menu;
  const isDelivery = values.fulfilment === 'delivery';
  // A rejected delivery stays selected, so that it never becomes a pickup without the customer's choice.
  const hasDeliveryOption = isDeliveryEnabled || isDelivery;
  const hasStoredAddress = menu.changedOrder?.fulfilment === 'delivery';

  return (
    <section className="panel space-y-3">
      <h2 id="fulfilment-heading" className="panel-title">
        {text.form.fulfilmentHeading}
      </h2>
      <div role="group" aria-labelledby="fulfilment-heading" className="grid grid-cols-2 gap-x-2 gap-y-4">
        {hasDeliveryOption ? (
          <>
            <FulfilmentOption
              fulfilment="pickup"
              hint={text.form.pickupHint}
              isSelected={!isDelivery}
              errors={errors}
            />
            <FulfilmentOption
              fulfilment="delivery"
              hint={defaultDeliveryFee > 0 ? `+${formatWon(defaultDeliveryFee, locale)}` : text.form.noFee}
              isSelected={isDelivery}
              errors={errors}
            />
          </>
        ) : (
          <p className="col-span-2 text-text-muted">
            {text.form.fulfilments.pickup} · {text.form.pickupHint}
          </p>
        )}
        <div className="col-span-2 empty:hidden">
          <FieldError fieldName="fulfilment" errors={errors} />
        </div>
        <div className="pickup-only col-span-2 empty:hidden">
          <TimeField fulfilment="pickup" {...props} />
        </div>
        {hasDeliveryOption && (
          <div className="delivery-only col-span-2 space-y-4">
            {deliveryRegions.length > 0 && (
              <SelectField
                name="region"
                label={text.form.region}
                blankLabel={hasStoredAddress ? text.change.unchanged : text.form.chooseRegion}
                options={deliveryRegions.map((region) => ({ value: region, label: region }))}
                defaultValue={values.region}
                errors={errors}
              />
            )}
            <TextField
              name="address"
              label={text.form.address}
              placeholder={hasStoredAddress ? text.change.keepPlaceholder : text.form.addressPlaceholder}
              autoComplete="street-address"
              defaultValue={values.address}
              errors={errors}
            />
            <TimeField fulfilment="delivery" {...props} />
          </div>
        )}
      </div>
    </section>
  );
}
