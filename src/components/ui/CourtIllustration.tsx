import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { borderWidths, colors, radii, shadows, sizes, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 132;

type CourtIllustrationProps = { icon: IconName; tone: Tone };

/** An empty court in perspective, with `icon` floating above the net. */
export function CourtIllustration({ icon, tone }: CourtIllustrationProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox="0 0 200 132">
        <Ellipse cx={100} cy={120} rx={98} ry={11} fill={colors.track} />
        <Path d="M58 30H142V56H58Z" fill={colors.primary} opacity={0.12} />
        <Path d="M58 30V56L36 88V56ZM142 30V56L164 88V56Z" fill={colors.primary} opacity={0.2} />
        <Path
          d="M60 58H140L180 116H20Z"
          fill={colors.primary}
          stroke={colors.primary}
          strokeWidth={10}
          strokeLinejoin="round"
        />
        <Path
          d="M60 58H140L180 116H20ZM56 64H144M28 104H172M100 64V104"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={1.5}
          strokeLinejoin="round"
          opacity={0.75}
        />
        <Path d="M44 69H156V82H44Z" fill={colors.primaryDark} opacity={0.6} />
        <Path
          d="M44 82V69H156V82"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Ellipse cx={133} cy={101} rx={7} ry={2.5} fill={colors.primaryDark} />
        <Circle cx={131} cy={94} r={6.5} fill={colors.highlight} />
      </Svg>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size="lg" color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    left: (WIDTH - sizes.tile) / 2,
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.card,
    ...shadows.hero,
  },
});
