import { randomInt } from 'node:crypto';

import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Dependencies } from '@/backend/dependencies';
import { createSmtpMailer } from '@/backend/services/mailer.real';
import type { ModelClient } from '@/backend/services/model-client';
import { createModelClient } from '@/backend/services/model-client.real';

import { createFakeAppleTokenRevoker } from '../apple-token-revoker.fake';
import { createFakePurchaseVerifier } from '../purchase-verifier.fake';
import type { DevSettings } from '../settings';
import { TEST_LOGIN_CODE, TEST_LOGINS } from '../test-logins';
import { LOOPBACK_HOST, type Stack } from './stacks';

export function createFakeModelClient(
  stack: Stack,
  behavior: DevSettings['modelBehavior'],
): ModelClient {
  const baseUrl = `http://${LOOPBACK_HOST}:${stack.ports.model}/${behavior}/v1`;
  return createModelClient({ baseUrl, model: 'fake', apiKey: 'fake' });
}

function createSignInCode(email: string): string {
  const isTestLogin = TEST_LOGINS.some((login) => login.email === email);
  return isTestLogin ? TEST_LOGIN_CODE : String(randomInt(100_000, 1_000_000));
}

/** The back end's dependencies on a running stack. A process can use only one stack. */
export function createStackDependencies(stack: Stack, getNowMs = Date.now): Dependencies {
  // The Admin SDK takes the emulators' addresses only from the environment.
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${stack.ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${stack.ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = getApps()[0] ?? initializeApp({ projectId: stack.projectId });
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    getNowMs,
    createSignInCode,
    appleTokenRevoker: createFakeAppleTokenRevoker(),
    mailer: createSmtpMailer({
      url: `smtp://${LOOPBACK_HOST}:${stack.ports.smtp}`,
      from: 'Passada <entrar@passada.test>',
    }),
    model: createFakeModelClient(stack, 'normal'),
    purchaseVerifier: createFakePurchaseVerifier(getNowMs),
  };
}
