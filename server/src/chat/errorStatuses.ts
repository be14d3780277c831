export const chatErrorStatuses = {} as const;
