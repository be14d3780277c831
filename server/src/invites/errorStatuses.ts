export const inviteErrorStatuses = {
  invite_slot_invalid: 400,
  invite_club_invalid: 400,
  invite_limit_reached: 403,
  partner_not_eligible: 403,
  partner_unavailable: 404,
  invite_already_pending: 409,
  invite_expired: 409,
  invite_not_open: 409,
  match_overlap: 409,
  match_started: 409,
  matching_paused: 409,
} as const;
