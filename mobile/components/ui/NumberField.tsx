import { formatNumber } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';
import { useInputText } from './useInputText';

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  /** Null when the field is blank. NaN, which every zod number schema rejects, when its text is not an integer. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** Replaces the default error for text that is not an integer, such as "1.5". */
  invalidTextError?: string;
};

const INTEGER_PATTERN = /^₩?\s*([\d,]*)\s*(?:원|개|won)?$/i;

function parseInteger(text: string): number | null {
  const digits = INTEGER_PATTERN.exec(text.normalize('NFKC').trim())?.[1]?.replaceAll(',', '');
  if (digits === undefined) return NaN;
  return digits === '' ? null : Number(digits);
}

function formatInteger(value: number | null): string {
  return value === null || Number.isNaN(value) ? '' : formatNumber(value);
}

/** A non-negative integer. The text stays as it is typed, and gets thousands separators on blur. */
export function NumberField({
  value,
  onChange,
  onBlur,
  error,
  invalidTextError,
  ...textFieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const [text, setText] = useInputText(value, { formatValue: formatInteger, parseText: parseInteger });
  const isTextValid = !Number.isNaN(value);

  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChange(parseInteger(newText));
      }}
      onBlur={(event) => {
        if (isTextValid) setText(formatInteger(value));
        onBlur?.(event);
      }}
      error={isTextValid ? error : (invalidTextError ?? t('digitsOnly'))}
      {...textFieldProps}
    />
  );
}
