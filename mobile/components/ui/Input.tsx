import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { inputTextStyle, MAX_FONT_SCALE } from '@/constants/typography';

export type InputHandle = Pick<TextInput, 'focus' | 'blur'>;

export type InputProps = Omit<TextInputProps, 'style' | 'className'> & { ref?: Ref<InputHandle> };

/** The borderless input inside TextField and SearchField. In a Sheet it makes the sheet follow the keyboard. */
export function Input({ ref, ...inputProps }: InputProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<InputHandle>(null);
  const isInSheet = useBottomSheetInternal(true) !== null;
  const InputComponent = isInSheet ? BottomSheetTextInput : TextInput;
  const hasNumberPad = inputProps.inputMode === 'numeric' || inputProps.inputMode === 'tel';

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
      // iOS number pads have no return key. This adds a button, whose default label is always English.
      inputAccessoryViewButtonLabel={hasNumberPad ? t('action.done') : undefined}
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
