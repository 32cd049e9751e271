import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AppleTokenRevoker } from './services/apple-token-revoker';
import type { Mailer } from './services/mailer';
import type { ModelClient } from './services/model-client';
import type { PurchaseVerifier } from './services/purchase-verifier';

/** Everything outside the functions. An entry point builds it. */
export interface Dependencies {
  auth: Auth;
  firestore: Firestore;
  getNowMs: () => number;
  /** Returns the six-digit sign-in code to send to `email`. */
  createSignInCode: (email: string) => string;
  appleTokenRevoker: AppleTokenRevoker;
  mailer: Mailer;
  model: ModelClient;
  purchaseVerifier: PurchaseVerifier;
}
