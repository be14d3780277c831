export const eventErrorStatuses = {
  event_start_in_past: 400,
  event_cancelled: 409,
  event_started: 409,
  event_ended: 409,
  event_full: 409,
  event_level_mismatch: 409,
  capacity_below_signups: 409,
} as const;
