import { toInstant } from '@/lib/domain/calendar';
import { HEALTH_COLLECTIONS } from '@/types/functions/consent';
import { type OwnerCollection, type RecordChange, SINGLETON_ID } from '@/types/records';
import { type Consent, CONSENT_VERSION } from '@/types/settings';

import type { Dependencies } from '../dependencies';
import { getAccountReference, getRecordsReference, toServerRecord } from '../record-documents';
import { writeRecords } from '../records';

async function deleteSubcollection(
  dependencies: Dependencies,
  userId: string,
  name: string,
): Promise<void> {
  const reference = getAccountReference(dependencies, userId).collection(name);
  await dependencies.firestore.recursiveDelete(reference);
}

async function listHealthDeletions(
  dependencies: Dependencies,
  userId: string,
): Promise<RecordChange[]> {
  const { docs } = await getRecordsReference(dependencies, userId)
    .where('collection', 'in', HEALTH_COLLECTIONS)
    .get();
  return docs
    .map((snapshot) => toServerRecord(snapshot.data()))
    .filter(({ data }) => data !== null)
    .map(({ collection, id }) => ({ collection: collection as OwnerCollection, id, data: null }));
}

/**
 * The order survives a failure: the model's stored output goes first, because no phone can delete
 * it, and a phone that pulls the withdrawn consent deletes the remaining records and their routes.
 */
export async function withdrawHealthConsent(
  dependencies: Dependencies,
  userId: string,
): Promise<Consent> {
  await deleteSubcollection(dependencies, userId, 'coachReplies');
  await deleteSubcollection(dependencies, userId, 'planOutlines');

  const decidedAt = toInstant(dependencies.getNowMs());
  // The other two consents concern the erased data, so a new profile asks for them again.
  const consent: Consent = {
    healthData: { isGranted: false, version: CONSENT_VERSION, decidedAt },
    guardian: null,
    ai: null,
  };
  await writeRecords(dependencies, userId, [
    { collection: 'consent', id: SINGLETON_ID, data: consent },
  ]);

  await deleteSubcollection(dependencies, userId, 'routes');
  await writeRecords(dependencies, userId, await listHealthDeletions(dependencies, userId));
  return consent;
}
