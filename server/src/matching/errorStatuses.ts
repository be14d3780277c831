export const matchingErrorStatuses = {} as const;
