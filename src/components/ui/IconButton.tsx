import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { borderWidths, colors, radii, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  card: { foreground: 'text', background: 'card', border: 'border' },
  field: { foreground: 'text', background: 'field', border: 'transparent' },
  tint: { foreground: 'primary', background: 'primaryTint', border: 'transparent' },
  primary: { foreground: 'onPrimary', background: 'primary', border: 'transparent' },
  lime: { foreground: 'text', background: 'highlight', border: 'transparent' },
  onPrimary: { foreground: 'onPrimary', background: 'onPrimaryFill', border: 'transparent' },
  plain: { foreground: 'textSecondary', background: 'transparent', border: 'transparent' },
} satisfies Record<string, Record<'foreground' | 'background' | 'border', ColorName>>;

export type IconButtonVariant = keyof typeof APPEARANCES;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  disabled?: boolean;
  isLoading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  disabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const { foreground, background, border } = APPEARANCES[variant];
  const iconColor = disabled ? 'borderStrong' : foreground;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[disabled ? 'field' : background], borderColor: colors[border] }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
  },
});
