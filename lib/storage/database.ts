import { createSerialQueue } from '@/lib/domain/serial-queue';
import type { DatabaseConnection, SqlValue } from '@/lib/services/database';
import { getServices } from '@/lib/services/services';

import { migrateDatabase } from './database-schema';

// The location task and the screens share one connection. expo-sqlite's transactions absorb
// concurrent statements, so every statement goes through one queue.
const enqueue = createSerialQueue();
let openedConnection: DatabaseConnection | undefined;

async function getConnection(): Promise<DatabaseConnection> {
  if (openedConnection) return openedConnection;
  const connection = await getServices().database.open();
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000');
  await runInTransaction(connection, migrateDatabase);
  openedConnection = connection;
  return connection;
}

async function runInTransaction(
  connection: DatabaseConnection,
  write: (connection: DatabaseConnection) => Promise<unknown>,
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await write(connection);
    await connection.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite rolls back by itself, and the ROLLBACK error would hide the cause.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function readRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
  return enqueue(async () => (await getConnection()).getAllAsync<Row>(sql, parameters));
}

/** Runs `write` in one transaction. */
export function writeRows(
  write: (connection: DatabaseConnection) => Promise<unknown>,
): Promise<void> {
  return enqueue(async () => runInTransaction(await getConnection(), write));
}
