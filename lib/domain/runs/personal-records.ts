import { type RecordDistance, recordDistanceSchema, type Run } from '@/types/run';

export type PersonalRecordKind = RecordDistance | 'longest';

export const PERSONAL_RECORD_KINDS: readonly PersonalRecordKind[] = [
  ...recordDistanceSchema.options,
  'longest',
];

export interface PersonalRecord {
  kind: PersonalRecordKind;
  run: Run;
  /** Seconds for a record distance, metres for `longest`. */
  value: number;
}

const MIN_LONGEST_RUN_M = 1000;

function getRecordValue(run: Run, kind: PersonalRecordKind): number | undefined {
  if (kind !== 'longest') return run.bestEffortsS[kind];
  return run.distanceM >= MIN_LONGEST_RUN_M ? run.distanceM : undefined;
}

/** On a tie the earlier run keeps the record. */
function isBetterRecord(candidate: PersonalRecord, best: PersonalRecord): boolean {
  if (candidate.value === best.value) return candidate.run.startedAt < best.run.startedAt;
  return candidate.kind === 'longest' ? candidate.value > best.value : candidate.value < best.value;
}

/** The records that `runs` hold, from the shortest distance to the longest run. */
export function getPersonalRecords(runs: Iterable<Run>): PersonalRecord[] {
  const recordsByKind = new Map<PersonalRecordKind, PersonalRecord>();
  for (const run of runs) {
    for (const kind of PERSONAL_RECORD_KINDS) {
      const value = getRecordValue(run, kind);
      if (value === undefined) continue;
      const candidate = { kind, run, value };
      const best = recordsByKind.get(kind);
      if (!best || isBetterRecord(candidate, best)) recordsByKind.set(kind, candidate);
    }
  }
  return PERSONAL_RECORD_KINDS.flatMap((kind) => recordsByKind.get(kind) ?? []);
}

/** The records that `run` holds among `runs`, whether or not it is one of them. */
export function getRecordsHeldBy(run: Run, runs: Iterable<Run>): PersonalRecord[] {
  return getPersonalRecords([...runs, run]).filter((record) => record.run.id === run.id);
}
