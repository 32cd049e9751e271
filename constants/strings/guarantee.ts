export const guarantee = {} as const;
