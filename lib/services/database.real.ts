import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from './database';

export const sqliteDatabase: DatabaseService = { open: () => openDatabaseAsync('passada.db') };
