export const adaptation = {} as const;
