import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** `control` is a prop, not a context, because the content of a Sheet renders outside its form's tree. */
export type FormBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
