import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTextStyle, useTheme, type TextVariant } from '../theme';
import { IsInSheetContext } from './sheet/sheetContext';

export interface InputProps extends TextInputProps {
  textVariant?: TextVariant;
  inputRef?: (input: Pick<TextInput, 'focus' | 'blur'> | null | undefined) => void;
}

/** An undecorated text input. A sheet avoids the keyboard only for its library's own input. */
export function Input({ textVariant, inputRef, style, ...inputProps }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...textStyle } = useTextStyle(
    textVariant ?? 'label',
    textVariant ? undefined : 'regular',
  );
  const sharedProps = {
    ref: inputRef,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: 2,
    // iOS misaligns single-line input text that has a lineHeight.
    style: [
      styles.input,
      textStyle,
      inputProps.multiline && { lineHeight },
      { color: inputProps.readOnly ? colors.textSecondary : colors.text },
      style,
    ],
    ...inputProps,
  };
  return use(IsInSheetContext) ? (
    <BottomSheetTextInput {...sharedProps} />
  ) : (
    <TextInput {...sharedProps} />
  );
}

const styles = StyleSheet.create({
  // The enclosing field draws the focus indicator.
  input: { minWidth: 0, maxHeight: 160, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
