import type { DatabaseService } from '@/lib/services/database';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

import { useDevSettings } from './settings';

const GROWING_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE)\b/i;

function assertFreeSpace(): void {
  if (useDevSettings.getState().isStorageFull) throw new Error('database or disk is full');
}

/** Writes to `storage` fail while the `isStorageFull` switch is on. Reads and deletions work. */
export function createFillableKeyValueStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    multiSet: async (entries) => {
      assertFreeSpace();
      await storage.multiSet(entries);
    },
  };
}

/** Writes to `database` fail while the `isStorageFull` switch is on. Reads and deletions work. */
export function createFillableDatabase(database: DatabaseService): DatabaseService {
  return {
    open: async () => {
      const connection = await database.open();
      return {
        execAsync: (sql) => connection.execAsync(sql),
        getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
        runAsync: async (sql, parameters) => {
          if (GROWING_STATEMENT.test(sql)) assertFreeSpace();
          return connection.runAsync(sql, parameters);
        },
      };
    },
  };
}
