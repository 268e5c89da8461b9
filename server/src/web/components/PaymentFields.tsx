/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { Icon } from './Icon';
import type { FormSectionProps } from './sectionProps';
import { TextField } from './TextField';

/** Few customers need these fields, so they are collapsed while they are blank. */
export function PaymentFields({ menu, values, errors }: FormSectionProps): ReactNode {
  const { text } = usePage();
  return (
    <details open={Boolean(values.payerName || values.cashReceiptNumber)} className="group rounded-xl bg-background">
      <summary className="flex min-h-12 items-center justify-between gap-2 rounded-xl px-3 text-label font-bold text-text-muted">
        {text.form.paymentFields}
        <span className="group-open:rotate-180">
          <Icon name="expand" />
        </span>
      </summary>
      <div className="space-y-4 p-3 pt-1">
        <TextField
          name="payerName"
          label={text.form.payerName}
          placeholder={text.form.payerNamePlaceholder}
          defaultValue={values.payerName}
          errors={errors}
        />
        <TextField
          name="cashReceiptNumber"
          type="tel"
          label={text.form.cashReceiptNumber}
          placeholder={menu.changedOrder ? text.change.keepPlaceholder : text.form.cashReceiptPlaceholder}
          autoComplete="off"
          defaultValue={values.cashReceiptNumber}
          errors={errors}
        />
      </div>
    </details>
  );
}
