import type { z } from 'zod';

import type { deleteAccountContract } from '@/types/functions/account';

import type { Dependencies } from '../dependencies';
import { getAccountReference } from '../record-documents';
import { getCodeReference } from './sign-in-documents';

async function deleteSubcollections(dependencies: Dependencies, userId: string): Promise<void> {
  const collections = await getAccountReference(dependencies, userId).listCollections();
  for (const collection of collections) await dependencies.firestore.recursiveDelete(collection);
}

/** The Auth user goes after the data, so that the runner can retry after a failure. */
export async function deleteAccount(
  dependencies: Dependencies,
  userId: string,
  { appleAuthorizationCode }: z.output<typeof deleteAccountContract.input>,
): Promise<Record<string, never>> {
  const { auth, appleTokenRevoker } = dependencies;
  const accountReference = getAccountReference(dependencies, userId);
  if (appleAuthorizationCode !== null) await appleTokenRevoker.revokeToken(appleAuthorizationCode);

  const { email } = await auth.getUser(userId);
  if (email !== undefined) await getCodeReference(dependencies, email).delete();
  try {
    await deleteSubcollections(dependencies, userId);
  } finally {
    // This ends the epoch: if the account survives a failure, its phones upload their data again.
    await accountReference.delete();
  }
  await auth.deleteUser(userId);

  // A request that was verified before the deletion can still be writing. The marker refuses its
  // later writes, and the second pass removes its earlier ones.
  await accountReference.set({ isDeleted: true });
  await deleteSubcollections(dependencies, userId);
  return {};
}

/** Phones erase these accounts, so only the marker counts: a missing Auth user can be a mistake. */
export async function findDeletedAccounts(
  dependencies: Dependencies,
  { userIds }: { userIds: string[] },
): Promise<{ deletedUserIds: string[] }> {
  const accounts = await Promise.all(
    userIds.map((userId) => getAccountReference(dependencies, userId).get()),
  );
  const deletedAccounts = accounts.filter((account) => account.data()?.isDeleted);
  return { deletedUserIds: deletedAccounts.map(({ id }) => id) };
}
