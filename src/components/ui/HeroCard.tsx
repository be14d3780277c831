import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '@/theme';

import { GreenSurface } from './GreenSurface';

type HeroCardProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

export function HeroCard({ style, children }: HeroCardProps): ReactElement {
  return <GreenSurface style={[styles.card, style]}>{children}</GreenSurface>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.lg, ...shadows.hero },
});
