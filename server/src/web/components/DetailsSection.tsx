/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { PaymentFields } from './PaymentFields';
import type { FormSectionProps } from './sectionProps';
import { TextField } from './TextField';

/** A change neither shows nor edits the customer's name and phone number. */
export function DetailsSection({ menu, values, errors }: FormSectionProps): ReactNode {
  const { text } = usePage();
  const isNewOrder = menu.changedOrder === undefined;
  return (
    <section className="panel space-y-4">
      <h2 className="panel-title">{isNewOrder ? text.form.detailsHeading : text.change.detailsHeading}</h2>
      {isNewOrder && (
        <>
          <TextField
            name="name"
            label={text.form.name}
            autoComplete="name"
            required
            defaultValue={values.name}
            errors={errors}
          />
          <TextField
            name="phone"
            type="tel"
            label={text.form.phone}
            placeholder="010-0000-0000"
            autoComplete="tel"
            required
            defaultValue={values.phone}
            errors={errors}
          />
        </>
      )}
      <TextField
        name="memo"
        label={text.form.memo}
        placeholder={text.form.memoPlaceholder}
        isMultiline
        defaultValue={values.memo}
        errors={errors}
      />
      <PaymentFields menu={menu} values={values} errors={errors} />
      {isNewOrder && (
        <label className="!mt-2 hidden min-h-11 cursor-pointer items-center gap-2 text-label js:flex">
          <input
            type="checkbox"
            name="remember"
            defaultChecked={values.remember}
            className="size-5 shrink-0 accent-primary-dark"
          />
          {text.form.remember}
        </label>
      )}
    </section>
  );
}
