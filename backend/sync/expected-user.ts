import { HttpsError } from 'firebase-functions/v2/https';

/** Keeps one account's records out of another when a phone switches accounts during a sync. */
export function assertExpectedUser(userId: string, expectedUserId: string): void {
  if (userId !== expectedUserId) {
    throw new HttpsError('unauthenticated', 'The ID token does not belong to expectedUserId.');
  }
}
