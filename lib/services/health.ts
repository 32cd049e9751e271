import type { HealthAccess, HealthRun } from '@/types/health';
import type { Run } from '@/types/run';

export interface HealthService {
  provider: 'healthKit' | 'healthConnect';
  getAccess: () => Promise<HealthAccess>;
  /** Shows the system prompt, unless the system has stopped offering it. */
  requestAccess: () => Promise<HealthAccess>;
  /** Opens the place where access is changed, or where the health store is installed. */
  openSettings: () => Promise<void>;
  /** The runs that other apps recorded since `sinceMs`. Requires read access. */
  readRuns: (sinceMs: number) => Promise<HealthRun[]>;
  /** Idempotent per `run.id`. Requires write access. */
  writeRun: (run: Run) => Promise<void>;
}
