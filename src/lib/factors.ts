/** The six factors of a score, in display order. */
export const FACTORS = ['skill', 'style', 'communication', 'coaching', 'side', 'logistics'] as const;
export type Factor = (typeof FACTORS)[number];

/** The most points that each factor can give. The server computes the points. */
export const FACTOR_WEIGHTS: Record<Factor, number> = {
  skill: 30,
  style: 15,
  communication: 10,
  coaching: 10,
  side: 15,
  logistics: 20,
};
