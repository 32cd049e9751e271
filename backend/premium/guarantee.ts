import { toInstant } from '@/lib/domain/calendar';
import { evaluateGuarantee } from '@/lib/domain/premium/guarantee';
import type { GuaranteeClaim } from '@/types/premium';
import { SINGLETON_ID } from '@/types/records';

import type { Dependencies } from '../dependencies';
import { readRecords, runRecordTransaction } from '../records';
import { reserveCall } from './call-limit';
import { loadEntitlement } from './entitlement';

/** Judges by the server's own records. An account has one claim, and a repeat leaves it as it is. */
export async function submitClaim(
  dependencies: Dependencies,
  userId: string,
): Promise<{ isSubmitted: boolean }> {
  await reserveCall(dependencies, userId, 'submitClaim');
  const [entitlement, runs] = await Promise.all([
    loadEntitlement(dependencies, userId),
    readRecords(dependencies, userId, 'run'),
  ]);
  const nowMs = dependencies.getNowMs();
  const progress = evaluateGuarantee(entitlement, runs, nowMs);

  return runRecordTransaction(dependencies, userId, async (records) => {
    if (await records.readRecord('claim', SINGLETON_ID)) return { isSubmitted: true };
    if (progress?.status !== 'claimable' || !progress.paces) return { isSubmitted: false };
    const claim: GuaranteeClaim = {
      id: SINGLETON_ID,
      userId,
      ...progress.paces,
      requestedAt: toInstant(nowMs),
      status: 'submitted',
      reply: null,
    };
    records.writeRecords([{ collection: 'claim', id: SINGLETON_ID, data: claim }]);
    return { isSubmitted: true };
  });
}
