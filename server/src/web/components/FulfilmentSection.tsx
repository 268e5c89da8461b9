/** @jsxRuntime automatic */
import { formatWon } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { FieldError } from './FieldError';
import { FulfilmentOption } from './FulfilmentOption';
import type { FormSectionProps } from './sectionProps';
import { TextField } from './TextField';

export function FulfilmentSection({ menu, values, errors }: FormSectionProps): ReactNode {
  const { locale, text } = usePage();
  const { isDeliveryEnabled, defaultDeliveryFee, minDeliverySubtotal, freeDeliveryThreshold } = menu;
  const isDelivery = values.fulfilment === 'delivery';
  // A rejected delivery stays selected, so that it never becomes a pickup without the customer's choice.
  const hasDeliveryOption = isDeliveryEnabled || isDelivery;
  const hasFee = defaultDeliveryFee > 0;

  return (
    <section className="card space-y-3">
      <h2 id="fulfilment-heading" className="heading">
        {text.form.fulfilmentHeading}
      </h2>
      <div role="group" aria-labelledby="fulfilment-heading" className="grid grid-cols-2 gap-x-2 gap-y-3">
        {hasDeliveryOption && (
          <>
            <FulfilmentOption
              fulfilment="pickup"
              hint={text.form.pickupHint}
              isSelected={!isDelivery}
              errors={errors}
            />
            <FulfilmentOption
              fulfilment="delivery"
              hint={hasFee ? `+${formatWon(defaultDeliveryFee, locale)}` : text.form.noFee}
              isSelected={isDelivery}
              errors={errors}
            />
          </>
        )}
        <div className="col-span-2 empty:hidden">
          <FieldError fieldName="fulfilment" errors={errors} />
        </div>
        <div className="col-span-2 text-label text-text-muted empty:hidden">
          {!isDeliveryEnabled && <p>{text.form.pickupOnly}</p>}
          {isDeliveryEnabled && minDeliverySubtotal > 0 && (
            <p>{text.form.getMinimum(formatWon(minDeliverySubtotal, locale))}</p>
          )}
          {isDeliveryEnabled && hasFee && freeDeliveryThreshold !== null && (
            <p>{text.form.getFreeThreshold(formatWon(freeDeliveryThreshold, locale))}</p>
          )}
        </div>
        {hasDeliveryOption && (
          <div className="delivery-only col-span-2">
            <TextField
              name="address"
              label={text.form.address}
              placeholder={text.form.addressPlaceholder}
              autoComplete="street-address"
              defaultValue={values.address}
              errors={errors}
            />
          </div>
        )}
      </div>
    </section>
  );
}
