export const portalErrorStatuses = {
  membership_code_invalid: 400,
  club_admin_required: 403,
  already_club_admin: 409,
  already_member: 409,
  club_request_pending: 409,
} as const;
