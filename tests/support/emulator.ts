import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { readInbox } from '@/dev/smtp-server.fake';
import { createFakeModelClient, createStackDependencies } from '@/dev/stack/dependencies';
import { getStack, LOOPBACK_HOST } from '@/dev/stack/stacks';
import { createFunctionsService } from '@/lib/services/functions.real';
import { FUNCTIONS_REGION } from '@/types/function-contract';

export const stack = getStack(process.env.RUNNING_STACK ?? 'test');

const clientApps = [];

afterAll(async () => {
  await Promise.all(clientApps.map(deleteApp));
  await createTestDependencies().firestore.terminate();
});

/** For calling a handler in this process, against the emulators. */
export function createTestDependencies(overrides = {}) {
  return { ...createStackDependencies(stack, overrides.getNowMs), ...overrides };
}

export function createTestModel(behavior) {
  return createFakeModelClient(stack, behavior);
}

export function readEmails(address) {
  return readInbox(stack, address);
}

export async function createTestUser() {
  const email = `${randomUUID()}@passada.test`;
  const { uid } = await createTestDependencies().auth.createUser({ email, emailVerified: true });
  return { userId: uid, email };
}

/** The Firebase client SDK, signed out. `firestore` is from `firebase/firestore/lite`. */
export function createTestClient() {
  const app = initializeApp({ projectId: stack.projectId, apiKey: 'emulator' }, randomUUID());
  clientApps.push(app);
  const firebaseAuth = getAuth(app);
  connectAuthEmulator(firebaseAuth, `http://${LOOPBACK_HOST}:${stack.ports.auth}`, {
    disableWarnings: true,
  });
  const firebaseFunctions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(firebaseFunctions, LOOPBACK_HOST, stack.ports.functions);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, stack.ports.firestore);
  const functions = createFunctionsService(firebaseFunctions);
  return { firebaseAuth, firebaseFunctions, firestore, functions };
}

/** Signs in as `user`, by default a new one. */
export async function createSignedInClient(user) {
  const { userId, email } = user ?? (await createTestUser());
  const client = createTestClient();
  const token = await createTestDependencies().auth.createCustomToken(userId);
  await signInWithCustomToken(client.firebaseAuth, token);
  return { ...client, userId, email };
}
