import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { Field, type FieldProps } from './field';
import { useInputStyles } from './input-styles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows "35/500". Unlike `maxLength`, it does not truncate pasted text. */
  counterLimit?: number;
  /** Large, spaced and centered text, for sign-in and invite codes. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  counterLimit,
  isCode,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter = counterLimit ? `${inputProps.value.length}/${counterLimit}` : undefined;

  return (
    <Field label={label} error={error} hint={hint} counter={counter}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          inputStyles.text,
          isFocused && inputStyles.focusedBox,
          !!error && inputStyles.invalidBox,
          inputProps.multiline && styles.multiline,
          isCode && styles.code,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: SIZE.multilineField, paddingVertical: SPACING.md, verticalAlign: 'top' },
  code: { ...TEXT_STYLES.code, minHeight: SIZE.row, textAlign: 'center' },
});
