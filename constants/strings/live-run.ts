export const liveRun = {} as const;
