export const planCreation = {} as const;
