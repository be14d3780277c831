export const resultErrorStatuses = {} as const;
