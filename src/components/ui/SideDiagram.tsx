import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

const WIDTH = 74;
const HEIGHT = 56;
const HALF_WIDTH = 31;
const HALF_OFFSETS = { left: [6], right: [37], either: [6, 37] } as const;

/** One team's half of the court, net at the top, with the played side highlighted. */
export function SideDiagram({ side }: { side: keyof typeof HALF_OFFSETS }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={7} fill={colors.primary} />
        {HALF_OFFSETS[side].map((x) => (
          <G key={x} fill={colors.highlight}>
            <Rect x={x} y={8} width={HALF_WIDTH} height={42} opacity={0.35} />
            <Circle cx={x + HALF_WIDTH / 2} cy={26} r={5} />
          </G>
        ))}
        <Path d="M6 8V50H68V8M6 40H68M37 8V40" fill="none" stroke={colors.onPrimary} strokeWidth={1.2} />
        <Path d="M3 8H71" stroke={colors.onPrimary} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}
