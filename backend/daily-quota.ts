import { type DocumentReference, FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Dependencies } from './dependencies';

type QuotaDependencies = Pick<Dependencies, 'firestore' | 'getNowMs'>;

/** A number of uses per calendar day in America/Sao_Paulo, by the server's clock. */
export interface DailyQuota {
  userId: string;
  name: string;
  limit: number;
}

export interface QuotaReservation {
  isGranted: boolean;
  remainingCount: number;
}

const usageSchema = z.object({ date: z.string(), requestIds: z.array(z.string()) });
const writeConflictSchema = z.object({
  code: z.literal([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION]),
});
const quotaDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'America/Sao_Paulo' });

function getUsageReference({ firestore }: QuotaDependencies, quota: DailyQuota): DocumentReference {
  return firestore.doc(`users/${quota.userId}/quotas/${quota.name}`);
}

function parseRequestIds(data: unknown, date: string): string[] {
  const usage = usageSchema.optional().parse(data);
  return usage?.date === date ? usage.requestIds : [];
}

export async function getRemainingQuota(
  dependencies: QuotaDependencies,
  quota: DailyQuota,
): Promise<number> {
  const snapshot = await getUsageReference(dependencies, quota).get();
  const date = quotaDateFormat.format(dependencies.getNowMs());
  return Math.max(0, quota.limit - parseRequestIds(snapshot.data(), date).length);
}

/**
 * Takes one use for `requestId`. A repeated id is granted again and takes nothing, so the caller
 * must answer it from its stored result rather than repeat the work.
 */
export async function reserveQuota(
  dependencies: QuotaDependencies,
  quota: DailyQuota,
  requestId: string,
): Promise<QuotaReservation> {
  const reference = getUsageReference(dependencies, quota);
  const date = quotaDateFormat.format(dependencies.getNowMs());
  const snapshot = await reference.get();
  const requestIds = parseRequestIds(snapshot.data(), date);
  const remainingCount = Math.max(0, quota.limit - requestIds.length);
  if (requestIds.includes(requestId)) return { isGranted: true, remainingCount };
  if (remainingCount === 0) return { isGranted: false, remainingCount };

  // Parallel transactions on one document time out on its lock; a conditional write does not.
  const usage = { date, requestIds: [...requestIds, requestId] };
  try {
    await (snapshot.updateTime
      ? reference.update(usage, { lastUpdateTime: snapshot.updateTime })
      : reference.create(usage));
  } catch (error) {
    if (!writeConflictSchema.safeParse(error).success) throw error;
    return reserveQuota(dependencies, quota, requestId);
  }
  return { isGranted: true, remainingCount: remainingCount - 1 };
}

/** Gives back the use that `reserveQuota` granted to `requestId`. */
export async function releaseQuota(
  dependencies: QuotaDependencies,
  quota: DailyQuota,
  requestId: string,
): Promise<void> {
  await getUsageReference(dependencies, quota).update({
    requestIds: FieldValue.arrayRemove(requestId),
  });
}
