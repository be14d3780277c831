export const eventErrorStatuses = {} as const;
