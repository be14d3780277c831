export const chatErrorStatuses = {
  chat_readonly: 409,
} as const;
