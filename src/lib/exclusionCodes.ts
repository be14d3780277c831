export const EXCLUDED_CODES = [
  'level_gap',
  'no_shared_slot',
  'too_far',
  'declined_recently',
  'inactive',
  'blocked',
] as const;
export const DOWN_RANKED_CODES = ['low_skill', 'low_side', 'low_logistics'] as const;

export type ExcludedCode = (typeof EXCLUDED_CODES)[number];
export type ExclusionCode = ExcludedCode | (typeof DOWN_RANKED_CODES)[number];

export function isExclusionCode(value: string): value is ExclusionCode {
  return [...EXCLUDED_CODES, ...DOWN_RANKED_CODES].some((code) => code === value);
}
