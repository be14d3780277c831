import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';

import { usePlayerLabels } from '@/components/ui';
import {
  calculateChartLayout,
  type ChartLayout,
  type ChartTick,
  type LevelPoint,
  type PlotArea,
} from '@/lib/levelChart';
import { borderWidths, colors, fonts, spacing, typography } from '@/theme';

export const CHART_HEIGHT = 140;
export const CHART_AXIS_WIDTH = spacing.xxl;
const MARKER_RADIUS = 6;
const LINE_WIDTH = 2.5;
const LABEL_SIZE = typography.micro.fontSize;

function GridLine({ tick, area }: { tick: ChartTick; area: PlotArea }): ReactElement {
  const { getLevelLabel } = usePlayerLabels();
  const { levelRating, level, y, labelAnchor } = tick;

  return (
    <G fontSize={LABEL_SIZE}>
      <SvgText x={0} y={y + spacing.xs} fontFamily={fonts.regular} fill={colors.textSecondary}>
        {levelRating}
      </SvgText>
      <Line
        x1={area.left}
        x2={area.right}
        y1={y}
        y2={y}
        stroke={level ? colors.star : colors.border}
        strokeDasharray={level && [spacing.xs, spacing.xs]}
      />
      {level && (
        <SvgText
          x={labelAnchor === 'start' ? area.left : area.right}
          textAnchor={labelAnchor}
          y={y - spacing.xs}
          fontFamily={fonts.strong}
          fill={colors.premium}
        >
          {getLevelLabel(level)}
        </SvgText>
      )}
    </G>
  );
}

function RatingLine({
  positions,
  baseline,
}: Pick<ChartLayout, 'positions'> & { baseline: number }): ReactElement | null {
  const [first] = positions;
  const last = positions.at(-1);
  if (!first || !last) return null;
  const linePath = `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return (
    <>
      <Defs>
        <LinearGradient id="ratingArea" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath}V${baseline}H${first.x}Z`} fill="url(#ratingArea)" />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={last.x}
        cy={last.y}
        r={MARKER_RADIUS}
        fill={colors.highlight}
        stroke={colors.primary}
        strokeWidth={borderWidths.thick}
      />
    </>
  );
}

/** The level rating over time, with a dashed line at each band boundary. `label` is its text alternative. */
export function LevelChart({ points, label }: { points: LevelPoint[]; label: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const area = {
    left: CHART_AXIS_WIDTH,
    right: width - spacing.sm,
    top: spacing.lg,
    bottom: CHART_HEIGHT - spacing.sm,
  };
  const { ticks, positions } = calculateChartLayout(points, area);

  return (
    <View accessible role="img" aria-label={label} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        {ticks.map((tick) => (
          <GridLine key={tick.levelRating} tick={tick} area={area} />
        ))}
        <RatingLine positions={positions} baseline={area.bottom} />
      </Svg>
    </View>
  );
}
