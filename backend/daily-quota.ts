import { type DocumentData, type DocumentReference, FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { updateConditionally } from './conditional-update';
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
const quotaDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'America/Sao_Paulo' });

/** `YYYY-MM-DD`. */
export function getQuotaDate({ getNowMs }: QuotaDependencies): string {
  return quotaDateFormat.format(getNowMs());
}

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
  const date = getQuotaDate(dependencies);
  return Math.max(0, quota.limit - parseRequestIds(snapshot.data(), date).length);
}

/**
 * Takes one use for `requestId`. A repeated id is granted again and takes nothing, so the caller
 * must answer it from its stored result rather than repeat the work.
 */
export function reserveQuota(
  dependencies: QuotaDependencies,
  quota: DailyQuota,
  requestId: string,
): Promise<QuotaReservation> {
  const date = getQuotaDate(dependencies);
  return updateConditionally(
    getUsageReference(dependencies, quota),
    (usage): { result: QuotaReservation; data?: DocumentData } => {
      const requestIds = parseRequestIds(usage, date);
      const remainingCount = Math.max(0, quota.limit - requestIds.length);
      if (requestIds.includes(requestId)) return { result: { isGranted: true, remainingCount } };
      if (remainingCount === 0) return { result: { isGranted: false, remainingCount } };
      return {
        result: { isGranted: true, remainingCount: remainingCount - 1 },
        data: { date, requestIds: [...requestIds, requestId] },
      };
    },
  );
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
