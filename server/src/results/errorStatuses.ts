export const resultErrorStatuses = {
  match_not_confirmed: 409,
  result_too_early: 409,
  result_too_late: 409,
  already_rated: 409,
} as const;
