/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { getErrorAttributes, type FormErrors } from './errorAttributes';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

type SelectFieldProps = {
  name: string;
  label: string;
  /** The label of the first option, whose value is blank. */
  blankLabel: string;
  options: { value: string; label: string }[];
  defaultValue: string;
  errors: FormErrors;
};

export function SelectField({ name, label, blankLabel, options, defaultValue, errors }: SelectFieldProps): ReactNode {
  return (
    <div>
      <label htmlFor={name} className="field-label">
        {label}
      </label>
      <div className="relative">
        <select
          id={name}
          name={name}
          defaultValue={defaultValue}
          className="field appearance-none pr-10"
          {...getErrorAttributes(name, errors)}
        >
          <option value="">{blankLabel}</option>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
        <span className="pointer-events-none absolute inset-y-0 right-3 flex items-center text-text-muted">
          <Icon name="expand" />
        </span>
      </div>
      <FieldError fieldName={name} errors={errors} />
    </div>
  );
}
