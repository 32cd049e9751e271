import type { z } from 'zod';

import { getServices } from '@/lib/services/services';

/** Every AsyncStorage key of an account starts with this prefix. */
export function getAccountKeyPrefix(userId: string): string {
  return `account:${userId}:`;
}

/** A value that belongs to one account on this phone and is never synced. */
export interface AccountValue<Value> {
  read: (userId: string) => Promise<Value | null>;
  write: (userId: string, value: Value) => Promise<void>;
  remove: (userId: string) => Promise<void>;
}

const ACCOUNT_VALUE_FORMAT_VERSION = 1;

export function defineAccountValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
): AccountValue<Value> {
  const getKey = (userId: string): string =>
    `${getAccountKeyPrefix(userId)}value:v${ACCOUNT_VALUE_FORMAT_VERSION}:${name}`;
  return {
    read: async (userId) => {
      const json = await getServices().keyValueStorage.getItem(getKey(userId));
      return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
    },
    write: (userId, value) =>
      getServices().keyValueStorage.multiSet([[getKey(userId), JSON.stringify(value)]]),
    remove: (userId) => getServices().keyValueStorage.multiRemove([getKey(userId)]),
  };
}
