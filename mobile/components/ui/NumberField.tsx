import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  /** Null when the field is blank. */
  value: number | null;
  onChange: (value: number | null) => void;
};

const IGNORED_CHARACTERS = /[\s,₩원개]|won/gi;
const MAX_DIGIT_COUNT = 12;

/** A non-negative integer with thousands separators. Pasted text such as "1.5" or "2만" is refused with a message. */
export function NumberField({ value, onChange, error, ...textFieldProps }: NumberFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const [isTextRefused, setIsTextRefused] = useState(false);

  function handleChangeText(text: string): void {
    const digits = text.normalize('NFKC').replace(IGNORED_CHARACTERS, '');
    const isValid = /^\d*$/.test(digits) && digits.length <= MAX_DIGIT_COUNT;
    setIsTextRefused(!isValid);
    if (isValid) onChange(digits === '' ? null : Number(digits));
  }

  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      value={value?.toLocaleString('en-US') ?? ''}
      onChangeText={handleChangeText}
      error={isTextRefused ? t('digitsOnly', { max: MAX_DIGIT_COUNT }) : error}
      {...textFieldProps}
    />
  );
}
