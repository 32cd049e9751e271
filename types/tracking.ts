import { z } from 'zod';

import { workoutSchema } from './plan';
import { idSchema } from './primitives';

/** A position as the system reported it. Unknown accuracy and speed are null, 0 or negative. */
export interface LocationFix {
  timestampMs: number;
  lat: number;
  lng: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number | null;
}

/** The start row of a run log: everything that the location task needs with no account loaded. */
export const runSetupSchema = z.object({
  runId: idSchema,
  userId: idSchema,
  startedAtMs: z.int(),
  /** Null for a free run. */
  workout: workoutSchema.nullable(),
  isTreadmill: z.boolean(),
  isAutoPauseOn: z.boolean(),
  isVoiceOn: z.boolean(),
  isCadenceOn: z.boolean(),
});
export type RunSetup = z.infer<typeof runSetupSchema>;

export type RunCommand = 'pause' | 'resume' | 'lap' | 'skipStep' | 'mute' | 'unmute' | 'finish';

/**
 * One row of a run log. `tick` advances the clock while there are no fixes. `interrupt` pauses
 * the run at the moment when the app was killed.
 */
export type RunLogEntry =
  | ({ kind: 'fix' } & LocationFix)
  | { kind: 'cadence'; timestampMs: number; cadenceSpm: number }
  | { kind: RunCommand | 'tick' | 'interrupt'; timestampMs: number };
