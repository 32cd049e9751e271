export const workoutText = {} as const;
