export const billingErrorStatuses = {
  receipt_invalid: 400,
  receipt_in_use: 409,
  // Not 503: it lasts as long as the deployment, so a client must not retry it.
  billing_unavailable: 409,
} as const;
