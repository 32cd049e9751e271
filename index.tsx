import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';
import { z } from 'zod';

import { parseConfiguration } from '@/lib/domain/configuration';
import { createAuthService } from '@/lib/services/auth.real';
import { createBilling } from '@/lib/services/billing.real';
import { createFunctionsService } from '@/lib/services/functions.real';
import { createSocialSignInService } from '@/lib/services/social-sign-in.real';
import { FUNCTIONS_REGION } from '@/types/function-contract';

import { createDeviceServices } from './device-services';
import { startApp } from './start-app';

const configurationSchema = z.object({
  EXPO_PUBLIC_APPLICATION_ID: z.string(),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string(),
  GOOGLE_CLIENT_ID: z.string().optional(),
});

// The bundler inlines a variable only where it is spelled out as `process.env.NAME`.
const configuration = parseConfiguration(configurationSchema, {
  EXPO_PUBLIC_APPLICATION_ID: process.env.EXPO_PUBLIC_APPLICATION_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  GOOGLE_CLIENT_ID: Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  }),
});

const firebaseApp = initializeApp({
  apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});
const persistence = getReactNativePersistence(AsyncStorage);

startApp({
  ...createDeviceServices(),
  auth: createAuthService(initializeAuth(firebaseApp, { persistence })),
  billing: createBilling(),
  functions: createFunctionsService(getFunctions(firebaseApp, FUNCTIONS_REGION)),
  socialSignIn: createSocialSignInService({
    applicationId: configuration.EXPO_PUBLIC_APPLICATION_ID,
    googleClientId: configuration.GOOGLE_CLIENT_ID ?? null,
  }),
});
