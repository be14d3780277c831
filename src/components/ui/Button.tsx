import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, gradients, radii, shadows, sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Appearance = { foreground: ColorName; background: ColorName; border?: ColorName };

const APPEARANCES = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'field', border: 'border' },
  card: { foreground: 'text', background: 'card', border: 'border' },
  ghost: { foreground: 'primary', background: 'transparent' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerGhost: { foreground: 'danger', background: 'transparent' },
  lime: { foreground: 'text', background: 'highlight' },
  onPrimary: { foreground: 'onPrimary', background: 'onPrimaryFill' },
} satisfies Record<string, Appearance>;

type ButtonVariant = keyof typeof APPEARANCES;

export type ButtonAction = { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  size?: 'md' | 'sm';
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shares a row's width equally with its siblings. */
  flex?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

function getAppearance(variant: ButtonVariant, disabled: boolean): Appearance {
  const appearance: Appearance = APPEARANCES[variant];
  if (!disabled) return appearance;
  const background = appearance.background === 'transparent' ? 'transparent' : 'field';
  return { foreground: 'textSecondary', background, border: background === 'field' ? 'border' : undefined };
}

export function Button({
  label,
  onPress,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'md',
  isLoading = false,
  disabled = false,
  flex = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, background, border } = getAppearance(variant, disabled);
  const hasGradient = variant === 'primary' && !disabled;

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        border && { borderWidth: borderWidths.thin, borderColor: colors[border] },
        hasGradient && size === 'md' && shadows.hero,
        flex && styles.flex,
        style,
      ]}
    >
      {hasGradient && <LinearGradient colors={gradients.button} start={[0, 0]} end={[1, 1]} style={styles.gradient} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  md: { minHeight: sizes.button },
  sm: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: spacing.md },
  flex: { flex: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
