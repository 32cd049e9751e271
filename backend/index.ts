import { randomInt } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';
import { GoogleAuth } from 'google-auth-library';

import { type Configuration, readConfiguration, SECRETS } from './configuration';
import { createFunctions } from './create-functions';
import type { Dependencies } from './dependencies';
import { APP_STORE_URLS } from './services/app-store-api';
import { APPLE_ID_URL, createAppleTokenRevoker } from './services/apple-token-revoker.real';
import { GOOGLE_PLAY_SCOPE, GOOGLE_PLAY_URL } from './services/google-play-api';
import { createSmtpMailer } from './services/mailer.real';
import { createModelClient } from './services/model-client.real';
import { createPurchaseVerifier } from './services/purchase-verifier.real';

type ConfiguredServices = Pick<
  Dependencies,
  'appleTokenRevoker' | 'mailer' | 'model' | 'purchaseVerifier'
>;

function createConfiguredServices(configuration: Configuration): ConfiguredServices {
  return {
    appleTokenRevoker: createAppleTokenRevoker({
      baseUrl: APPLE_ID_URL,
      teamId: configuration.APPLE_TEAM_ID,
      bundleId: configuration.APPLICATION_ID,
      keyId: configuration.APPLE_SIGN_IN_KEY_ID,
      privateKey: configuration.APPLE_SIGN_IN_PRIVATE_KEY,
    }),
    mailer: createSmtpMailer({ url: configuration.SMTP_URL, from: configuration.MAIL_FROM }),
    model: createModelClient({
      baseUrl: configuration.MODEL_BASE_URL,
      model: configuration.MODEL_NAME,
      apiKey: configuration.MODEL_API_KEY,
    }),
    purchaseVerifier: createPurchaseVerifier({
      appStore: {
        ...APP_STORE_URLS,
        bundleId: configuration.APPLICATION_ID,
        issuerId: configuration.APP_STORE_ISSUER_ID,
        keyId: configuration.APP_STORE_KEY_ID,
        privateKey: configuration.APP_STORE_PRIVATE_KEY,
      },
      googlePlay: {
        baseUrl: GOOGLE_PLAY_URL,
        packageName: configuration.APPLICATION_ID,
        auth: new GoogleAuth({ scopes: GOOGLE_PLAY_SCOPE }),
      },
    }),
  };
}

initializeApp();
setGlobalOptions({ secrets: SECRETS });

// `onInit` runs before the first call, once the settings and secrets can be read.
let services: ConfiguredServices;
onInit(() => {
  services = createConfiguredServices(readConfiguration());
});

// Firebase deploys each property of the exports as a function.
module.exports = createFunctions({
  auth: getAuth(),
  firestore: getFirestore(),
  getNowMs: Date.now,
  createSignInCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
  get appleTokenRevoker() {
    return services.appleTokenRevoker;
  },
  get mailer() {
    return services.mailer;
  },
  get model() {
    return services.model;
  },
  get purchaseVerifier() {
    return services.purchaseVerifier;
  },
});
