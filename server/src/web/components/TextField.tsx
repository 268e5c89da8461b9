/** @jsxRuntime automatic */
import type { InputHTMLAttributes, ReactNode } from 'react';
import { getErrorAttributes, type FormErrors } from './errorAttributes';
import { FieldError } from './FieldError';

type TextFieldProps = Pick<InputHTMLAttributes<unknown>, 'type' | 'autoComplete' | 'placeholder' | 'required'> & {
  name: string;
  label: string;
  defaultValue: string;
  errors: FormErrors;
  isMultiline?: boolean;
};

export function TextField({ name, label, errors, isMultiline = false, ...attributes }: TextFieldProps): ReactNode {
  const Control = isMultiline ? 'textarea' : 'input';
  return (
    <div>
      <label htmlFor={name} className="mb-1.5 block text-label font-bold">
        {label}
      </label>
      <Control
        id={name}
        name={name}
        className="block min-h-12 w-full resize-none rounded-xl border border-border-strong bg-card px-3 py-2.5 placeholder:text-placeholder aria-[invalid]:border-danger"
        {...attributes}
        {...getErrorAttributes(name, errors)}
      />
      <FieldError fieldName={name} errors={errors} />
    </div>
  );
}
