import { readRows, writeRows } from './database';

export async function readEncodedRoute(userId: string, runId: string): Promise<string | null> {
  const [row] = await readRows<{ encoded_route: string }>(
    'SELECT encoded_route FROM routes WHERE user_id = ? AND run_id = ?',
    [userId, runId],
  );
  return row?.encoded_route ?? null;
}

/** Replaces the run's stored route, if it has one. */
export function writeEncodedRoute(userId: string, runId: string, text: string): Promise<void> {
  return writeRows((connection) =>
    connection.runAsync(
      'INSERT OR REPLACE INTO routes (user_id, run_id, encoded_route) VALUES (?, ?, ?)',
      [userId, runId, text],
    ),
  );
}

export function deleteRoutes(userId: string, runIds: readonly string[]): Promise<void> {
  return writeRows(async (connection) => {
    for (const runId of runIds) {
      await connection.runAsync('DELETE FROM routes WHERE user_id = ? AND run_id = ?', [
        userId,
        runId,
      ]);
    }
  });
}

export function deleteAllRoutes(userId: string): Promise<void> {
  return writeRows((connection) =>
    connection.runAsync('DELETE FROM routes WHERE user_id = ?', [userId]),
  );
}
