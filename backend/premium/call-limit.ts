import { randomUUID } from 'node:crypto';

import { HttpsError } from 'firebase-functions/v2/https';

import { reserveQuota } from '../daily-quota';
import type { Dependencies } from '../dependencies';

const DAILY_CALL_LIMIT = 100;

/** Counts one call of `functionName`. Throws `resource-exhausted` past the account's daily limit. */
export async function reserveCall(
  dependencies: Dependencies,
  userId: string,
  functionName: string,
): Promise<void> {
  const quota = { userId, name: functionName, limit: DAILY_CALL_LIMIT };
  if ((await reserveQuota(dependencies, quota, randomUUID())).isGranted) return;
  throw new HttpsError('resource-exhausted', `${functionName} allows ${quota.limit} calls a day.`);
}
