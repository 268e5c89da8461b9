import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export type TextFieldProps = FieldProps &
  InputProps & {
    /** A unit shown after the text. */
    suffix?: string;
  };

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  className,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-text' : 'border-border-strong';

  return (
    <Field {...{ label, isLabelHidden, isOptional, hint, error, className }}>
      <View
        className={clsx(
          'flex-row items-center rounded-xl border bg-card',
          error ? 'border-danger' : validBorderClassName,
        )}
      >
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text color="textMuted" className="pr-3.5">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
