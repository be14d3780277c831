export const portalErrorStatuses = {} as const;
