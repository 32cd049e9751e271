/** Below this cadence the runner gets a cue, and the dashboard draws it as a reference. */
export const LOW_CADENCE_SPM = 155;
