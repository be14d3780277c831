import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, maxFontScales, typography, type ColorName, type TextVariant } from '@/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.flowing}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
