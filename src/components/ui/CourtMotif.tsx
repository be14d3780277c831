import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/theme';

const PLACEMENTS = {
  banner: { viewBox: '0 0 390 200', transform: 'translate(300 80) rotate(62) scale(1.7)' },
  page: { viewBox: '0 0 390 560', transform: 'translate(300 190) rotate(24) scale(2.7)' },
} as const;

export type CourtMotifPlacement = keyof typeof PLACEMENTS;

/** The lines of a 10 × 20 m padel court, tilted behind the content of a green surface. */
export function CourtMotif({ placement }: { placement: CourtMotifPlacement }): ReactElement {
  const { viewBox, transform } = PLACEMENTS[placement];

  return (
    <View aria-hidden style={styles.motif}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMaxYMid slice">
        <G transform={transform} stroke={colors.onPrimary} opacity={0.11} fill="none">
          <Path d="M-50 -100H50V100H-50ZM-50 -70H50M-50 70H50M0 -70V70" strokeWidth={1} />
          <Path d="M-52 0H52" strokeWidth={2.4} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  motif: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
