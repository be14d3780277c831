export const authErrorStatuses = {
  code_invalid: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  apple_token_invalid: 400,
  account_suspended: 403,
  apple_unavailable: 503,
  email_unavailable: 503,
} as const;
