/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import type { FormSectionProps } from './sectionProps';
import { TextField } from './TextField';

export function DetailsSection({ values, errors }: Omit<FormSectionProps, 'menu'>): ReactNode {
  const { text } = usePage();
  return (
    <section className="card space-y-3">
      <h2 className="heading">{text.form.detailsHeading}</h2>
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
      <TextField
        name="memo"
        label={text.form.memo}
        placeholder={text.form.memoPlaceholder}
        isMultiline
        defaultValue={values.memo}
        errors={errors}
      />
      <label className="hidden min-h-11 cursor-pointer items-center gap-2 text-label js:flex">
        <input
          type="checkbox"
          name="remember"
          defaultChecked={values.remember}
          className="size-5 shrink-0 accent-primary-dark"
        />
        {text.form.remember}
      </label>
    </section>
  );
}
