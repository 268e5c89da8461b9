import { useState } from 'react';

type TextConversion<Value> = { formatValue: (value: Value) => string; parseText: (text: string) => Value };

/**
 * Returns the text of an input that edits `value`, and its setter. The text is replaced only when `value` changes to
 * something that the text does not mean: on iOS, rewriting an input's text breaks the Hangul syllable being composed.
 */
export function useInputText<Value>(
  value: Value,
  { formatValue, parseText }: TextConversion<Value>,
): [text: string, setText: (text: string) => void] {
  const [text, setText] = useState(() => formatValue(value));
  const [previousValue, setPreviousValue] = useState(value);

  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, parseText(text))) setText(formatValue(value));
  }
  return [text, setText];
}
