import { LEVEL_BAND_WIDTH, MAX_LEVEL_RATING } from './levelBands';
import { LEVELS, type Level } from './playerAttributes';

const TICK_STEPS = [25, 50];
const MAX_TICK_INTERVAL_COUNT = 5;
const BOTTOM_MARGIN_POINTS = 5;

export type LevelPoint = { time: string; levelRating: number };
export type PlotArea = { left: number; right: number; top: number; bottom: number };

export interface ChartTick {
  levelRating: number;
  y: number;
  /** The level that starts at this tick, when the tick is a boundary between two bands. */
  level: Level | undefined;
  /** The end of the tick that is farther from the rating line, where a label does not cover it. */
  labelAnchor: 'start' | 'end';
}

export interface ChartLayout {
  ticks: ChartTick[];
  positions: { x: number; y: number }[];
}

/** Returns round ratings from just under the lowest of `levelRatings` to the top of the highest one's band. */
function getTickRatings(levelRatings: number[]): number[] {
  const bandTop = (Math.floor(Math.max(...levelRatings) / LEVEL_BAND_WIDTH) + 1) * LEVEL_BAND_WIDTH;
  const top = Math.min(bandTop, MAX_LEVEL_RATING);
  const span = top - Math.max(Math.min(...levelRatings) - BOTTOM_MARGIN_POINTS, 0);
  const step = TICK_STEPS.find((candidate) => span <= candidate * MAX_TICK_INTERVAL_COUNT) ?? LEVEL_BAND_WIDTH;
  const intervalCount = Math.max(Math.ceil(span / step), 2);
  return Array.from({ length: intervalCount + 1 }, (_value, index) => top - (intervalCount - index) * step);
}

function getBoundaryLevel(levelRating: number): Level | undefined {
  const isBoundary = levelRating > 0 && levelRating % LEVEL_BAND_WIDTH === 0;
  return isBoundary ? LEVELS[levelRating / LEVEL_BAND_WIDTH] : undefined;
}

/** Maps the range of `values` onto `start`..`end`, or onto their middle when all values are equal. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value) => start + (span === 0 ? 0.5 : (value - min) / span) * (end - start);
}

function getLabelAnchor(tickRating: number, levelRatings: number[]): ChartTick['labelAnchor'] {
  const startDistance = Math.abs(tickRating - (levelRatings[0] ?? 0));
  const endDistance = Math.abs(tickRating - (levelRatings.at(-1) ?? 0));
  return startDistance >= endDistance ? 'start' : 'end';
}

export function calculateChartLayout(points: LevelPoint[], area: PlotArea): ChartLayout {
  const times = points.map(({ time }) => Date.parse(time));
  const levelRatings = points.map(({ levelRating }) => levelRating);
  const tickRatings = getTickRatings(levelRatings);
  const getX = createScale(times, area.left, area.right);
  const getY = createScale(tickRatings, area.bottom, area.top);
  return {
    ticks: tickRatings.map((levelRating) => ({
      levelRating,
      y: getY(levelRating),
      level: getBoundaryLevel(levelRating),
      labelAnchor: getLabelAnchor(levelRating, levelRatings),
    })),
    positions: points.map(({ time, levelRating }) => ({ x: getX(Date.parse(time)), y: getY(levelRating) })),
  };
}
