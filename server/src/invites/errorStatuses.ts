export const inviteErrorStatuses = {} as const;
