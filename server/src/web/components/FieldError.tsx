/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { getErrorId } from '../orderForm/fieldNames';
import type { FormErrors } from './errorAttributes';
import { Icon } from './Icon';

type FieldErrorProps = { fieldName: string; errors: FormErrors };

export function FieldError({ fieldName, errors }: FieldErrorProps): ReactNode {
  const message = errors.fieldErrors[fieldName];
  if (!message) return null;
  return (
    <p id={getErrorId(fieldName)} className="mt-1.5 flex gap-1 text-label font-bold text-danger">
      <Icon name="alert" />
      {message}
    </p>
  );
}
