import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients } from '@/theme';

import { CourtMotif, type CourtMotifPlacement } from './CourtMotif';

type GreenSurfaceProps = { motif?: CourtMotifPlacement; style?: StyleProp<ViewStyle>; children: ReactNode };

export function GreenSurface({ motif = 'banner', style, children }: GreenSurfaceProps): ReactElement {
  return (
    <View style={[styles.surface, style]}>
      <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      <CourtMotif placement={motif} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', backgroundColor: colors.primary },
});
