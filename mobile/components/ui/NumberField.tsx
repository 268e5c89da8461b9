import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  /** Null when the field is blank. */
  value: number | null;
  onChange: (value: number | null) => void;
};

const IGNORED_CHARACTERS = /[\s,₩원개]|won/gi;
const DIGITS_ONLY = /^\d{0,12}$/;

/** A non-negative integer with thousands separators. Pasted text such as "1.5" or "2만" leaves the value as it is. */
export function NumberField({ value, onChange, ...textFieldProps }: NumberFieldProps): ReactElement {
  function handleChangeText(text: string): void {
    const digits = text.normalize('NFKC').replace(IGNORED_CHARACTERS, '');
    if (DIGITS_ONLY.test(digits)) onChange(digits === '' ? null : Number(digits));
  }

  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      value={value?.toLocaleString('en-US') ?? ''}
      onChangeText={handleChangeText}
      {...textFieldProps}
    />
  );
}
