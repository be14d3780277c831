export const notificationErrorStatuses = {
  // Not 503: it lasts as long as the deployment, so a client must not retry it.
  push_unavailable: 409,
} as const;
