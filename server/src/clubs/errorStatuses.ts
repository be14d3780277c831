export const clubErrorStatuses = {
  club_location_invalid: 400,
} as const;
