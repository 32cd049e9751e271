import { createHash, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

const CODE_HASH_BYTES = 32;

/** Recent code requests that no sign-in has followed. A TTL policy removes the document. */
export interface RequestHistory {
  requestTimesMs: number[];
  expiresAt: Timestamp;
}

export interface IssuedCode {
  salt: string;
  hash: string;
  issuedAtMs: number;
  attemptCount: number;
  /** The id of the requesting caller's document in `signInCallers`. */
  callerKey: string;
}

/** `signInCodes/{SHA-256 of the e-mail address}` */
export interface SignInCodeDocument extends RequestHistory {
  code: IssuedCode | null;
}

export function getDocumentKey(address: string): string {
  return createHash('sha256').update(address).digest('hex');
}

export function getCodeReference(
  { firestore }: Dependencies,
  email: string,
): DocumentReference<SignInCodeDocument> {
  const reference = firestore.collection('signInCodes').doc(getDocumentKey(email));
  return reference as DocumentReference<SignInCodeDocument>;
}

export function getCallerReference(
  { firestore }: Dependencies,
  callerKey: string,
): DocumentReference<RequestHistory> {
  return firestore.collection('signInCallers').doc(callerKey) as DocumentReference<RequestHistory>;
}

/** There are only a million codes, so the hash is salted and slow. */
export function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, CODE_HASH_BYTES);
}
