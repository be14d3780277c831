import { FACTORS, type Factor, type FactorValues } from './factors.ts';

export const FACTOR_WEIGHTS: Record<Factor, number> = {
  skill: 30,
  style: 15,
  communication: 10,
  coaching: 10,
  side: 15,
  logistics: 20,
};

export const DOWN_RANK_CODES = ['low_skill', 'low_side', 'low_logistics'] as const;
export type DownRankCode = (typeof DOWN_RANK_CODES)[number];

export const DOWN_RANK_FACTORS: Record<DownRankCode, Factor> = {
  low_skill: 'skill',
  low_side: 'side',
  low_logistics: 'logistics',
};
const DOWN_RANK_THRESHOLD = 0.3;

const MILLION = 1_000_000;

/** Removes floating-point error before a value is rounded or compared: 88.49999999999999 is an exact half. */
function convertToMillionths(value: number): number {
  return Math.round(value * MILLION);
}

export function calculateWeightedSum(values: FactorValues): number {
  return (
    FACTOR_WEIGHTS.skill * values.skill +
    FACTOR_WEIGHTS.style * values.style +
    FACTOR_WEIGHTS.communication * values.communication +
    FACTOR_WEIGHTS.coaching * values.coaching +
    FACTOR_WEIGHTS.side * values.side +
    FACTOR_WEIGHTS.logistics * values.logistics
  );
}

export function calculateScore(values: FactorValues): number {
  return Math.round(convertToMillionths(calculateWeightedSum(values)) / MILLION);
}

/** Splits the score into integer points by largest remainder, with ties in the order of `FACTORS`. */
export function allocatePoints(values: FactorValues): Record<Factor, number> {
  const points = { ...values };
  const remainders = { ...values };
  let unallocatedPoints = calculateScore(values);
  for (const factor of FACTORS) {
    const millionths = convertToMillionths(FACTOR_WEIGHTS[factor] * values[factor]);
    points[factor] = Math.floor(millionths / MILLION);
    remainders[factor] = millionths % MILLION;
    unallocatedPoints -= points[factor];
  }
  const byRemainder = FACTORS.toSorted((first, second) => remainders[second] - remainders[first]);
  for (const factor of byRemainder.slice(0, unallocatedPoints)) points[factor] += 1;
  return points;
}

/** Orders the factors by value, highest first, then by weight. */
export function sortFactorsByValue(values: FactorValues): Factor[] {
  return FACTORS.toSorted(
    (first, second) =>
      convertToMillionths(values[second] - values[first]) || FACTOR_WEIGHTS[second] - FACTOR_WEIGHTS[first],
  );
}

export function getDownRankCodes(values: FactorValues): DownRankCode[] {
  return DOWN_RANK_CODES.filter(
    (code) => convertToMillionths(values[DOWN_RANK_FACTORS[code]] - DOWN_RANK_THRESHOLD) < 0,
  );
}
