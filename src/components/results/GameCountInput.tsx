import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { extractTypedDigit } from '@/lib/resultForm';
import { borderWidths, colors, maxFontScales } from '@/theme';

import { cellStyles } from './cellStyles';

type GameCountInputProps = {
  label: string;
  value: string;
  onChange: (digit: string) => void;
  isWinner: boolean;
  hasError: boolean;
  ref: Ref<TextInput>;
};

export function GameCountInput({ label, value, onChange, isWinner, hasError, ref }: GameCountInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      value={value}
      onChangeText={(text) => onChange(extractTypedDigit(text, value))}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      keyboardType="number-pad"
      // The iOS number pad has no return key. This label adds a toolbar that dismisses it.
      inputAccessoryViewButtonLabel={t('actions.done')}
      // One more than a cell holds, so that a new digit can replace the old one.
      maxLength={2}
      selectTextOnFocus
      caretHidden
      maxFontSizeMultiplier={maxFontScales.fixed}
      style={[
        cellStyles.frame,
        cellStyles.digit,
        styles.input,
        value === '' && styles.empty,
        isWinner && [cellStyles.winnerFrame, cellStyles.winnerDigit],
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  empty: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  focused: { borderStyle: 'solid', borderWidth: borderWidths.thick, borderColor: colors.primaryDark },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint, color: colors.danger },
});
