import { getErrorId } from '../orderForm/fieldNames';
import type { FieldErrors } from '../orderForm/rejection';

/** focusedField is the first field on the page that has an error. The browser scrolls to it, also without a script. */
export type FormErrors = { fieldErrors: FieldErrors; focusedField: string | undefined };

type ErrorAttributes = { 'aria-invalid'?: true; 'aria-describedby'?: string; autoFocus?: boolean };

export function getErrorAttributes(fieldName: string, { fieldErrors, focusedField }: FormErrors): ErrorAttributes {
  if (!fieldErrors[fieldName]) return {};
  return { 'aria-invalid': true, 'aria-describedby': getErrorId(fieldName), autoFocus: fieldName === focusedField };
}
