import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { CODE_LENGTH, extractCodeDigits } from '@/lib/signInForm';
import { borderWidths, colors, maxFontScales, radii, sizes } from '@/theme';

// Longer than a code, because the native limit would cut pasted text before its digits are extracted.
const MAX_INPUT_LENGTH = 200;

type CodeFieldProps = { value: string; onChange: (code: string) => void; hasError: boolean };

/** One text input behind six drawn cells, so that paste and autofill work as in any other field. */
export function CodeField({ value, onChange, hasError }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={(text) => onChange(extractCodeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_INPUT_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
      <Row aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === value.length && styles.activeCell,
              hasError && styles.invalidCell,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={maxFontScales.fixed}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
  cells: { backgroundColor: colors.background, pointerEvents: 'none' },
  cell: {
    flex: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: borderWidths.thick, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
});
