import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/constants/colors';
import { inputTextStyle, MAX_FONT_SCALE } from '@/constants/typography';

import { SheetFocusContext } from './SheetFocusContext';
import { useInputText } from './useInputText';

export type InputHandle = Pick<TextInput, 'focus' | 'blur'>;

/** `maxLength` is left out because iOS applies it in the middle of a Hangul syllable. Validate the length instead. */
export type InputProps = Omit<TextInputProps, 'style' | 'className' | 'maxLength' | 'defaultValue'> & {
  ref?: Ref<InputHandle>;
  /** With `multiline`, for a text of several paragraphs. */
  isTall?: boolean;
};

/** The borderless input inside TextField and SearchField. In a Sheet it makes the sheet follow the keyboard. */
export function Input({
  ref,
  value = '',
  isTall,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<InputHandle>(null);
  // In a Sheet, `value` arrives one render after the keystroke.
  const [text, setText] = useInputText(value, { formatValue: String, parseText: String });
  const setFocusedSheetField = use(SheetFocusContext);
  const InputComponent = setFocusedSheetField ? BottomSheetTextInput : TextInput;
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
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChangeText?.(newText);
      }}
      onFocus={(event) => {
        setFocusedSheetField?.(event.target);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocusedSheetField?.(null);
        setText(value);
        onBlur?.(event);
      }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primaryDark}
      // iOS number pads have no return key. This adds a button, whose default label is always English.
      inputAccessoryViewButtonLabel={hasNumberPad ? t('action.done') : undefined}
      style={[styles.input, inputProps.multiline && styles.multiline, isTall && styles.tall]}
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
  tall: { minHeight: 320, maxHeight: 320 },
});
