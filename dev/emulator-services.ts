import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createAuthService } from '@/lib/services/auth.real';
import { createFunctionsService } from '@/lib/services/functions.real';
import type { Services } from '@/lib/services/services';
import { FUNCTIONS_REGION } from '@/types/function-contract';

import { installFakeNetwork } from './network.fake';
import { getStack } from './stack/stacks';

/** The real Firebase services, pointed at the emulators on `host`. */
export function createEmulatorServices(
  host: string,
  persistence: Persistence,
): Pick<Services, 'auth' | 'functions'> {
  const { projectId, ports } = getStack(process.env.EXPO_PUBLIC_STACK_NAME);
  const authOrigin = `http://${host}:${ports.auth}`;
  installFakeNetwork({ auth: authOrigin, functions: `http://${host}:${ports.functions}` });

  const app = initializeApp({ projectId, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, authOrigin, { disableWarnings: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth: createAuthService(auth), functions: createFunctionsService(functions) };
}
