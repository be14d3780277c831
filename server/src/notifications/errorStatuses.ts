export const notificationErrorStatuses = {
  push_unavailable: 503,
} as const;
