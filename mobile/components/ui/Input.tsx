import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { inputTextStyle, MAX_FONT_SCALE } from '@/constants/typography';

export type InputHandle = Pick<TextInput, 'focus' | 'blur'>;

export type InputProps = Omit<TextInputProps, 'style' | 'className'> & { ref?: Ref<InputHandle> };

/** The borderless input inside TextField and SearchField. In a Sheet it makes the sheet follow the keyboard. */
export function Input({ ref, ...inputProps }: InputProps): ReactElement {
  const inputRef = useRef<InputHandle>(null);
  const isInSheet = useBottomSheetInternal(true) !== null;
  const InputComponent = isInSheet ? BottomSheetTextInput : TextInput;

  useImperativeHandle(
    ref,
    () => ({ focus: () => inputRef.current?.focus(), blur: () => inputRef.current?.blur() }),
    [],
  );

  return (
    <InputComponent
      ref={(input: InputHandle | null | undefined) => {
        inputRef.current = input ?? null;
      }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primaryDark}
      style={[styles.input, inputProps.multiline && styles.multiline]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 0,
    color: colors.text,
  },
  multiline: { minHeight: 96, maxHeight: 200, paddingVertical: 12, textAlignVertical: 'top' },
});
