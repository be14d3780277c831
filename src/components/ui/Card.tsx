import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radii, shadows, spacing } from '@/theme';

import { Touchable } from './Touchable';

type CardProps = {
  /** Makes the whole card one button. Such a card must not contain other controls. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ onPress, gap = 'md', style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [styles.card, { gap: spacing[gap] }, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
