import { type RunLogEntry, type RunSetup, runSetupSchema } from '@/types/tracking';

import { readRows, writeRows } from './database';

/** Also writes the start row if it is missing, as after a start on a full disk. */
export function appendRunLogEntries(
  setup: RunSetup,
  entries: readonly RunLogEntry[],
): Promise<void> {
  return writeRows(async (connection) => {
    await connection.runAsync('INSERT OR IGNORE INTO run_logs VALUES (?, ?, ?, ?)', [
      setup.runId,
      setup.userId,
      setup.startedAtMs,
      JSON.stringify(setup),
    ]);
    for (const entry of entries) {
      await connection.runAsync('INSERT OR IGNORE INTO run_log_entries VALUES (?, ?, ?, ?)', [
        setup.runId,
        entry.timestampMs,
        entry.kind,
        JSON.stringify(entry),
      ]);
    }
  });
}

/** The newest log of `userId`, or of any account when `userId` is null. */
export async function readLatestRunSetup(userId: string | null): Promise<RunSetup | null> {
  const [row] = await readRows<{ setup_json: string }>(
    `SELECT setup_json FROM run_logs WHERE user_id = coalesce(?, user_id)
     ORDER BY started_at_ms DESC LIMIT 1`,
    [userId],
  );
  return row ? runSetupSchema.parse(JSON.parse(row.setup_json)) : null;
}

export async function readRunLogEntries(runId: string): Promise<RunLogEntry[]> {
  // One JSON array crosses the native boundary faster than thousands of rows.
  const [row] = await readRows<{ entries_json: string | null }>(
    'SELECT group_concat(entry_json) AS entries_json FROM run_log_entries WHERE run_id = ?',
    [runId],
  );
  return JSON.parse(`[${row?.entries_json ?? ''}]`) as RunLogEntry[];
}

export function deleteRunLog(runId: string): Promise<void> {
  return writeRows(async (connection) => {
    await connection.runAsync('DELETE FROM run_log_entries WHERE run_id = ?', [runId]);
    await connection.runAsync('DELETE FROM run_logs WHERE run_id = ?', [runId]);
  });
}

export function deleteRunLogs(userId: string): Promise<void> {
  return writeRows(async (connection) => {
    await connection.runAsync(
      'DELETE FROM run_log_entries WHERE run_id IN (SELECT run_id FROM run_logs WHERE user_id = ?)',
      [userId],
    );
    await connection.runAsync('DELETE FROM run_logs WHERE user_id = ?', [userId]);
  });
}
