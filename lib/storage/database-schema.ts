import type { DatabaseConnection } from '@/lib/services/database';

import { ROUTE_TABLES_SQL } from './route-tables';
import { RUN_LOG_TABLES_SQL } from './run-log-tables';

/** Entry `n` upgrades the database from `user_version` n to n + 1. Never edit a released entry. */
const MIGRATIONS = [`${RUN_LOG_TABLES_SQL}; ${ROUTE_TABLES_SQL}`];

export async function migrateDatabase(connection: DatabaseConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`);
  }
}
