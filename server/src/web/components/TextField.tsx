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
      <label htmlFor={name} className="field-label">
        {label}
      </label>
      <Control id={name} name={name} className="field" {...attributes} {...getErrorAttributes(name, errors)} />
      <FieldError fieldName={name} errors={errors} />
    </div>
  );
}
