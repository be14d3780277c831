import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label?: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  disabled?: boolean;
  /** Without `onPress` the chip is plain text. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
};

function getForeground(isSelected: boolean, disabled: boolean): ColorName {
  if (isSelected) return 'onPrimary';
  return disabled ? 'textSecondary' : 'text';
}

export function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  isSelected = false,
  disabled = false,
  onPress,
  role = 'button',
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const foreground = getForeground(isSelected, disabled);
  const pill = (
    <Row gap="xs" style={[styles.pill, disabled && styles.disabled, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size="sm" color={isSelected ? foreground : (iconColor ?? foreground)} />}
      {!!label && (
        <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={foreground} />}
    </Row>
  );

  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      hasHaptic
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.field, borderStyle: 'dashed', borderColor: colors.borderStrong },
  label: { flexShrink: 1, paddingHorizontal: spacing.xxs },
});
