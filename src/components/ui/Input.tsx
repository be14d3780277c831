import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { borderWidths, colors, maxFontScales, radii, sizes, spacing, typography } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';

export type InputProps = TextInputProps & {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
};

/** The framed text input of `TextField` and `SearchField`. */
export function Input({
  label,
  icon,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={maxFontScales.flowing}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: sizes.field * 2, textAlignVertical: 'top' },
});
